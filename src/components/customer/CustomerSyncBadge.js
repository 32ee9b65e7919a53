import {SYNC_BADGES} from '../../constants/statusBadges';
import {SYNC_STATES} from '../../store/sites/syncStateSelectors';
import StatusChip from '../StatusChip';

/** Marks a customer whose change has not reached the server. */
export default function CustomerSyncBadge({syncState}) {
  if (syncState === SYNC_STATES.synced) {
    return null;
  }
  const {label, tone, icon} = SYNC_BADGES[syncState];
  return <StatusChip label={label} tone={tone} icon={icon} />;
}
