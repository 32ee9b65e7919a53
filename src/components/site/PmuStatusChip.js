import {PMU_STATUS_BADGES} from '../../constants/statusBadges';
import StatusChip from '../StatusChip';

/** A `stale` status has no colour, since the PMU may have changed since. */
export default function PmuStatusChip({status, stale = false}) {
  const {label, tone, icon} = PMU_STATUS_BADGES[status];
  return (
    <StatusChip label={label} tone={stale ? 'neutral' : tone} icon={icon} />
  );
}
