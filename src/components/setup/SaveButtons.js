import useNfcAvailability from '../../hooks/useNfcAvailability';
import Button from '../Button';

/** A phone without NFC gets only the second action, as its primary one. */
export default function SaveButtons({
  writeLabel = 'Save',
  onWrite,
  onSaveWithoutDevice,
}) {
  const hasNfc = useNfcAvailability() !== 'unsupported';
  return (
    <>
      {hasNfc && <Button icon="radio" label={writeLabel} onPress={onWrite} />}
      <Button
        variant={hasNfc ? 'text' : 'primary'}
        label="Save without device"
        onPress={onSaveWithoutDevice}
      />
    </>
  );
}
