import {memo} from 'react';
import {useSelector} from 'react-redux';

import {SITE_STATUS_LABELS, SYNC_BADGES} from '../../constants/statusBadges';
import {selectSiteSyncState} from '../../store/sites/syncStateSelectors';
import AppText from '../AppText';
import ListRow from '../ListRow';
import SiteStatusChip from '../site/SiteStatusChip';
import SyncBadge from '../site/SyncBadge';

function CustomerSiteRow({site, onPress}) {
  const syncState = useSelector(state => selectSiteSyncState(state, site.id));
  if (!syncState) {
    return null;
  }
  const isActive = site.status === 'active';
  const badgeLabel = isActive
    ? SYNC_BADGES[syncState].label
    : SITE_STATUS_LABELS[site.status];
  return (
    <ListRow
      title={site.name}
      subtitle={
        <AppText variant="mono" color="textSecondary">
          {site.pmuSerial}
        </AppText>
      }
      aria-label={`${site.name}, ${site.pmuSerial}, ${badgeLabel}`}
      badge={
        isActive ? (
          <SyncBadge siteId={site.id} />
        ) : (
          <SiteStatusChip status={site.status} />
        )
      }
      onPress={() => onPress(site.id)}
    />
  );
}

export default memo(CustomerSiteRow);
