import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import useNfcAvailability from '../../hooks/useNfcAvailability';
import Button from '../Button';

const WITHOUT_DEVICE_LABEL = 'Save without device';

export default function SaveButtons({
  writeLabel = 'Save',
  onWrite,
  onSaveWithoutDevice,
}) {
  const availability = useNfcAvailability();
  // Two buttons above the keyboard leave a small phone no room for the field.
  const isKeyboardVisible = useIsKeyboardVisible();

  if (availability === 'unsupported') {
    return (
      <Button label={WITHOUT_DEVICE_LABEL} onPress={onSaveWithoutDevice} />
    );
  }
  return (
    <>
      <Button icon="radio" label={writeLabel} onPress={onWrite} />
      {!isKeyboardVisible && (
        <Button
          variant="text"
          label={WITHOUT_DEVICE_LABEL}
          onPress={onSaveWithoutDevice}
        />
      )}
    </>
  );
}
