import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {CHANGE_KINDS} from '../../constants/changeKinds';
import {selectChangeSubject} from '../../store/outbox/changeSubject';
import {ITEM_STATUSES} from '../../store/outbox/outboxItems';
import {formatDayAndTime} from '../../utils/time';
import Button from '../Button';
import StatusCard from '../StatusCard';
import ChangeActions from './ChangeActions';
import ChangeDetails from './ChangeDetails';
import ChangeFailure from './ChangeFailure';
import ChangeProgress from './ChangeProgress';
import {canRetry, findFixRoute} from './changeRecovery';

function ChangeCard({item}) {
  const navigation = useNavigation();
  const subject = useSelector(
    state => selectChangeSubject(state, item.payload),
    shallowEqual,
  );
  const {siteId, customerId} = item.payload;
  const {label, icon} = CHANGE_KINDS[item.kind];
  const isQueued = item.status === ITEM_STATUSES.queued;
  const fixRoute = findFixRoute(item);
  const progress = isQueued && <ChangeProgress item={item} />;
  const hasRetryButton = canRetry(item);

  function openSubject() {
    if (siteId) {
      navigation.navigate('SiteDetail', {siteId});
    } else {
      navigation.navigate('CustomerDetail', {customerId});
    }
  }

  return (
    <StatusCard
      icon={icon}
      tone={isQueued ? 'warning' : 'error'}
      title={subject.name}
      subtitle={`${label} · ${formatDayAndTime(item.createdAt)}`}
      onPress={subject.exists ? openSubject : undefined}>
      <ChangeDetails item={item} />
      {!isQueued && <ChangeFailure item={item} />}
      {hasRetryButton && progress}
      <ChangeActions item={item}>
        {!hasRetryButton && progress}
        {fixRoute && subject.exists && (
          <Button
            compact
            variant="outlined"
            label="Fix"
            onPress={() => navigation.navigate(fixRoute.name, fixRoute.params)}
          />
        )}
      </ChangeActions>
    </StatusCard>
  );
}

export default memo(ChangeCard);
