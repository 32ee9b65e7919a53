import {StyleSheet, View} from 'react-native';

import {FAILURE_CODES} from '../../constants/failureCodes';
import {sizes} from '../../constants/theme';
import {WRITE_PHASES} from '../../store/pmu/writeThunks';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Notice from '../Notice';
import PmuFailure from './PmuFailure';
import PmuMessage from './PmuMessage';
import WriteFailureActions from './WriteFailureActions';
import WriteProgress from './WriteProgress';
import WriteResult from './WriteResult';

const CANCELLABLE_PHASES = [WRITE_PHASES.waiting, WRITE_PHASES.checking];

/** Takes usePmuWrite's `sheetProps`. */
export default function PmuWriteSheet({
  attempt,
  canSaveWithoutDevice = false,
  onRetry,
  onSaveWithoutDevice,
  onClose,
}) {
  if (!attempt) {
    return null;
  }
  const {phase, outcome, usesDevice} = attempt;
  const isCancellable = CANCELLABLE_PHASES.includes(phase);
  // Most failures say that nothing was changed, which covers the last tap only.
  const needsUnconfirmedReminder =
    attempt.followsUnconfirmedWrite &&
    outcome?.failure &&
    outcome.failure.code !== FAILURE_CODES.unconfirmed;

  function renderFooter() {
    if (outcome?.failure) {
      return (
        <WriteFailureActions
          code={outcome.failure.code}
          onRetry={onRetry}
          onSaveWithoutDevice={
            canSaveWithoutDevice ? onSaveWithoutDevice : null
          }
          onClose={onClose}
        />
      );
    }
    if (outcome) {
      return <Button label="Done" onPress={onClose} />;
    }
    if (isCancellable) {
      return <Button variant="outlined" label="Cancel" onPress={onClose} />;
    }
    return usesDevice && <VibrationHint />;
  }

  return (
    <BottomSheet
      visible
      label="Save settings"
      dismissable={Boolean(outcome) || isCancellable}
      onDismiss={onClose}
      footer={renderFooter()}>
      {needsUnconfirmedReminder && (
        <Notice
          tone="warning"
          title="Your earlier write is still not confirmed"
        />
      )}
      <AttemptStatus attempt={attempt} />
    </BottomSheet>
  );
}

function AttemptStatus({attempt: {change, usesDevice, phase, outcome}}) {
  if (outcome?.failure) {
    return <PmuFailure failure={outcome.failure} />;
  }
  if (outcome) {
    return <WriteResult serial={change.serial} isApplied={usesDevice} />;
  }
  if (!usesDevice) {
    return (
      <PmuMessage
        icon="save-outline"
        tone="info"
        title="Saving…"
        body="Storing the settings on this phone."
      />
    );
  }
  if (phase === WRITE_PHASES.checking) {
    return (
      <PmuMessage
        icon="sync-outline"
        tone="info"
        title="Checking for changes…"
        body="The PMU reports a version that this phone did not expect. Nothing was written, and you can take the phone away."
      />
    );
  }
  return <WriteProgress phase={phase} serial={change.serial} />;
}

function VibrationHint() {
  return (
    <View style={styles.hint}>
      <AppText centered color="textSecondary">
        Your phone buzzes when it is done.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the outlined button that it replaces, to avoid a layout shift.
  hint: {minHeight: sizes.control + 2 * sizes.border, justifyContent: 'center'},
});
