import {memo} from 'react';
import {useSelector} from 'react-redux';

import {SYNC_BADGES} from '../../constants/statusBadges';
import {selectActiveSiteCount} from '../../store/customers/customerSelectors';
import {selectCustomerSyncState} from '../../store/customers/customerSyncSelectors';
import {SYNC_STATES} from '../../store/sites/syncStateSelectors';
import formatCount from '../../utils/formatCount';
import Avatar from '../Avatar';
import CardSegment from '../CardSegment';
import ListRow from '../ListRow';
import CustomerSyncBadge from './CustomerSyncBadge';
import formatActiveSiteCount from './formatActiveSiteCount';

function CustomerRow({customer, isFirst, isLast, onPress}) {
  const {id, name, address} = customer;
  const siteCount = useSelector(state => selectActiveSiteCount(state, id));
  const syncState = useSelector(state => selectCustomerSyncState(state, id));
  const accessibleName = [
    name,
    address,
    formatActiveSiteCount(siteCount),
    syncState !== SYNC_STATES.synced && SYNC_BADGES[syncState].label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={name}
        subtitle={
          siteCount > 0
            ? `${formatCount(siteCount, 'site')} · ${address}`
            : address
        }
        subtitleLineCount={1}
        aria-label={accessibleName}
        left={<Avatar name={name} />}
        badge={<CustomerSyncBadge syncState={syncState} />}
        onPress={() => onPress(id)}
      />
    </CardSegment>
  );
}

export default memo(CustomerRow);
