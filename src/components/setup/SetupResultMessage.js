import {formatTime} from '../../utils/time';
import PmuMessage from '../pmu/PmuMessage';
import WriteResult from '../pmu/WriteResult';

export default function SetupResultMessage({site, deviceVersion}) {
  if (deviceVersion === undefined) {
    return <WriteResult isApplied={false} />;
  }
  const time = formatTime(site.installedAt);
  return (
    <PmuMessage
      icon="checkmark"
      tone="success"
      title="PMU is set up"
      body={`The PMU confirmed version ${deviceVersion} at ${time}.`}
    />
  );
}
