import {FAILURE_CODES} from '../../constants/failureCodes';
import Button from '../Button';
import NfcSettingsButton from './NfcSettingsButton';

// A retry cannot succeed for these codes: the screen handles them in `onClose`.
const CLOSE_LABELS = {
  [FAILURE_CODES.alreadyApplied]: 'Done',
  [FAILURE_CODES.conflict]: 'Review changes',
  [FAILURE_CODES.customerDeleted]: 'Choose a customer',
  [FAILURE_CODES.serialInUse]: 'Open that site',
  [FAILURE_CODES.siteDecommissioned]: 'Back to the site',
};

// These two labels state the consent that addConsent records.
const RETRY_LABELS = {
  [FAILURE_CODES.unconfirmed]: 'Write again',
  [FAILURE_CODES.unexpectedVersion]: 'Overwrite',
};

const HARDWARE_FAILURE_CODES = [
  FAILURE_CODES.tagReadOnly,
  FAILURE_CODES.tagTooSmall,
  FAILURE_CODES.unsupported,
];

/** The buttons for the failure `code`. `onSaveWithoutDevice` is optional. */
export default function WriteFailureActions({
  code,
  onRetry,
  onSaveWithoutDevice,
  onClose,
}) {
  if (code in CLOSE_LABELS) {
    return <Button label={CLOSE_LABELS[code]} onPress={onClose} />;
  }
  return (
    <>
      <RecoveryButton
        code={code}
        onRetry={onRetry}
        onSaveWithoutDevice={onSaveWithoutDevice}
      />
      <Button variant="outlined" label="Close" onPress={onClose} />
    </>
  );
}

function RecoveryButton({code, onRetry, onSaveWithoutDevice}) {
  if (code === FAILURE_CODES.disabled) {
    return <NfcSettingsButton onEnabled={onRetry} />;
  }
  if (HARDWARE_FAILURE_CODES.includes(code)) {
    return (
      onSaveWithoutDevice && (
        <Button label="Save without device" onPress={onSaveWithoutDevice} />
      )
    );
  }
  return <Button label={RETRY_LABELS[code] ?? 'Try again'} onPress={onRetry} />;
}
