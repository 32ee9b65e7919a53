import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {spacing} from '../../constants/theme';
import {selectIsOffline} from '../../store/connectivity/connectivitySelectors';
import {selectChangeSubject} from '../../store/outbox/changeSubject';
import {selectBlockingItem} from '../../store/outbox/outboxSelectors';
import {selectSendingItemId} from '../../store/sync/syncSelectors';
import {formatTime} from '../../utils/time';
import AppText from '../AppText';
import Icon from '../Icon';

/** Says what the queued outbox item `item` is waiting for. */
export default function ChangeProgress({item}) {
  const {icon, text} = useSelector(
    state => selectProgress(state, item),
    shallowEqual,
  );
  return (
    <View style={styles.row}>
      <Icon name={icon} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function selectProgress(state, item) {
  if (selectSendingItemId(state) === item.id) {
    return {icon: 'cloud-upload-outline', text: 'Sending…'};
  }
  const blockingItem = selectBlockingItem(state, item.id);
  if (blockingItem) {
    const {name} = selectChangeSubject(state, blockingItem.payload);
    return {
      icon: 'hourglass-outline',
      text: `Waiting for an earlier change to ${name}`,
    };
  }
  if (selectIsOffline(state)) {
    return {icon: 'cloud-offline-outline', text: 'Waiting for a connection'};
  }
  if (item.nextAttemptAt !== null) {
    const {title} = getSyncErrorMessage(item.lastError.code);
    const time = formatTime(item.nextAttemptAt);
    return {icon: 'time-outline', text: `${title}. Next try at ${time}.`};
  }
  return {icon: 'time-outline', text: 'Waiting to be sent'};
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flexShrink: 1},
});
