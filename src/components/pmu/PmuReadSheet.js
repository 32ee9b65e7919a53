import {FAILURE_CODES} from '../../constants/failureCodes';
import {NFC_PROMPTS} from '../../constants/pmuMessages';
import useAnnouncement from '../../hooks/useAnnouncement';
import usePmuScan from '../../hooks/usePmuScan';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import EnterSerialButton from './EnterSerialButton';
import PmuFailure from './PmuFailure';
import PmuPrompt from './PmuPrompt';
import ScanHint from './ScanHint';
import ScanRetryButton from './ScanRetryButton';
import SerialInUseMessage from './SerialInUseMessage';

/**
 * Scans while `visible`.
 *
 * @param {object} props
 * @param {string} [props.expectedSerial] Refuses any other PMU.
 * @param {boolean} [props.requiresUnassigned] Refuses an active site's PMU.
 * @param {() => void} [props.onEnterSerial] Offers manual entry when given.
 */
export default function PmuReadSheet({visible, ...sheetProps}) {
  return visible && <ScanningSheet {...sheetProps} />;
}

function ScanningSheet({
  expectedSerial,
  requiresUnassigned = false,
  onScanned,
  onEnterSerial,
  onDismiss,
}) {
  const {result, restartScan} = usePmuScan({
    expectedSerial,
    onScanned: handleScanned,
    // The iOS system sheet covers this one: cancelling it reveals manual entry.
    onCancelled: onEnterSerial ? undefined : onDismiss,
  });
  const failure = result && findFailure(result);

  function findFailure(scanResult) {
    const {siteId} = scanResult;
    return requiresUnassigned && siteId
      ? {code: FAILURE_CODES.serialInUse, siteId}
      : scanResult.failure;
  }

  function handleScanned(scanResult) {
    if (!findFailure(scanResult)) {
      onScanned(scanResult);
    }
  }

  return (
    <BottomSheet
      visible
      label="Read PMU"
      onDismiss={onDismiss}
      footer={
        <>
          {failure && (
            <ScanRetryButton failure={failure} onRetry={restartScan} />
          )}
          <Button variant="outlined" label="Cancel" onPress={onDismiss} />
          {onEnterSerial && <EnterSerialButton onPress={onEnterSerial} />}
        </>
      }>
      <SheetMessage failure={failure} expectedSerial={expectedSerial} />
    </BottomSheet>
  );
}

function SheetMessage({failure, expectedSerial}) {
  useAnnouncement(!failure && NFC_PROMPTS.waiting);
  if (!failure) {
    return (
      <>
        <PmuPrompt title={NFC_PROMPTS.waiting} serial={expectedSerial} />
        <ScanHint />
      </>
    );
  }
  return failure.code === FAILURE_CODES.serialInUse ? (
    <SerialInUseMessage
      siteId={failure.siteId}
      advice="Hold the phone near a different unit."
    />
  ) : (
    <PmuFailure failure={failure} />
  );
}
