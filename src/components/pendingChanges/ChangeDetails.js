import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectCustomerName} from '../../store/sites/siteSummary';
import AppText from '../AppText';
import SettingsDiff from '../configuration/SettingsDiff';
import describeChangeFields from './describeChangeFields';

/** The values that the outbox item `item` carries. */
export default function ChangeDetails({item}) {
  const customerName = useSelector(state =>
    selectCustomerName(state, item.payload.customerId),
  );

  if (item.kind === 'saveConfiguration') {
    return (
      <SettingsDiff
        fromSettings={item.baseSettings}
        toSettings={item.payload.settings}
      />
    );
  }
  return describeChangeFields(item, customerName).map(({label, text}) => (
    <View key={label} accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" numberOfLines={3} style={styles.value}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: {flexShrink: 1},
});
