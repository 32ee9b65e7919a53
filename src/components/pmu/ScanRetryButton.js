import {FAILURE_CODES} from '../../constants/failureCodes';
import Button from '../Button';
import NfcSettingsButton from './NfcSettingsButton';

/** The action that leads from `failure` to another scan, if one can. */
export default function ScanRetryButton({failure, onRetry}) {
  switch (failure.code) {
    case FAILURE_CODES.unsupported:
      return null;
    case FAILURE_CODES.disabled:
      return <NfcSettingsButton onEnabled={onRetry} />;
    default:
      return <Button icon="radio" label="Scan again" onPress={onRetry} />;
  }
}
