import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectCustomerSyncState} from '../../store/customers/customerSyncSelectors';
import AppText from '../AppText';
import Avatar from '../Avatar';
import CustomerSyncBadge from './CustomerSyncBadge';
import formatActiveSiteCount from './formatActiveSiteCount';

export default function CustomerHeader({customer, activeSiteCount}) {
  const syncState = useSelector(state =>
    selectCustomerSyncState(state, customer.id),
  );
  return (
    <View style={styles.header}>
      <Avatar name={customer.name} size="lg" />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {customer.name}
        </AppText>
        <View style={styles.summary}>
          <AppText color="textSecondary">
            {formatActiveSiteCount(activeSiteCount)}
          </AppText>
          <CustomerSyncBadge syncState={syncState} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1, justifyContent: 'center', gap: spacing.xxs},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
