import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {SITE_STATUS_LABELS, SYNC_BADGES} from '../../constants/statusBadges';
import {selectSiteSyncState} from '../../store/sites/syncStateSelectors';
import ListRow from '../ListRow';
import SiteStatusChip from '../site/SiteStatusChip';
import SyncBadge from '../site/SyncBadge';

const MIN_NAME_WIDTH = 96;

function CustomerSiteRow({site, onPress}) {
  const {fontScale} = useWindowDimensions();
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
      subtitle={site.pmuSerial}
      subtitleVariant="mono"
      minTextWidth={MIN_NAME_WIDTH * fontScale}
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
