import useNfcAvailability from '../../hooks/useNfcAvailability';
import Button from '../Button';

/** An alternative to scanning, and the primary action on a phone without NFC. */
export default function EnterSerialButton({onPress}) {
  return useNfcAvailability() === 'unsupported' ? (
    <Button label="Enter serial" onPress={onPress} />
  ) : (
    <Button variant="text" label="Enter serial instead" onPress={onPress} />
  );
}
