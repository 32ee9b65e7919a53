import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectSiteSyncState} from '../../store/sites/syncStateSelectors';
import StatusChip from '../StatusChip';

export default function SyncBadge({siteId}) {
  const syncState = useSelector(state => selectSiteSyncState(state, siteId));
  if (!syncState) {
    return null;
  }
  const {label, tone, icon} = SYNC_BADGES[syncState];
  return <StatusChip label={label} tone={tone} icon={icon} />;
}
