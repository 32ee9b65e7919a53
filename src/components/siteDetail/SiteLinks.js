import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectSitePendingChangeCount} from '../../store/sites/siteDetailSelectors';
import {
  selectSiteSyncState,
  SYNC_STATES,
} from '../../store/sites/syncStateSelectors';
import {selectUserName} from '../../store/users/userSelectors';
import formatCount from '../../utils/formatCount';
import {formatRelativeTime} from '../../utils/time';
import IconTile from '../IconTile';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SiteCustomerRow from './SiteCustomerRow';

/** Failed and Pending device are not shown here: each has a card of its own. */
export default function SiteLinks({site, configuration}) {
  const navigation = useNavigation();
  const syncState = useSelector(state => selectSiteSyncState(state, site.id));
  const changeCount = useSelector(state =>
    selectSitePendingChangeCount(state, site.id),
  );
  const authorName = useSelector(state =>
    selectUserName(state, configuration.updatedBy),
  );

  return (
    <ListCard>
      {syncState === SYNC_STATES.synced && (
        <ListRow
          left={<IconTile icon="cloud-done" tone="success" />}
          title={SYNC_BADGES.synced.label}
          subtitle={
            site.status === 'active'
              ? `Version ${configuration.version} is on the PMU and the server`
              : 'The site and its history are on the server'
          }
        />
      )}
      {changeCount > 0 && (
        <ListRow
          left={<IconTile icon="cloud-upload" tone="warning" />}
          title={
            syncState === SYNC_STATES.pending
              ? SYNC_BADGES.pending.label
              : 'Only on this phone'
          }
          subtitle={`${formatCount(changeCount, 'change')} waiting to sync`}
          onPress={() => navigation.navigate('PendingChanges')}
        />
      )}
      <SiteCustomerRow customerId={site.customerId} />
      <ListRow
        left={<IconTile icon="time-outline" />}
        title="History"
        subtitle={`Configured ${formatRelativeTime(configuration.createdAt)} by ${authorName}`}
        onPress={() => navigation.navigate('History', {siteId: site.id})}
      />
    </ListCard>
  );
}
