import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectCustomerName} from '../../store/sites/siteSummary';
import AppText from '../AppText';
import SettingsDiff from '../configuration/SettingsDiff';
import SplitRow from '../SplitRow';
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
  const fields = describeChangeFields(item, customerName);
  return fields.map(({label, text, isSerial}) => (
    <SplitRow key={label} accessible>
      <AppText color="textSecondary">{label}</AppText>
      <AppText
        variant={isSerial ? 'mono' : 'bodyStrong'}
        numberOfLines={3}
        style={styles.value}>
        {text}
      </AppText>
    </SplitRow>
  ));
}

const styles = StyleSheet.create({
  value: {flexShrink: 1},
});
