import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';

export default function SerialRow({label, serial}) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="mono" style={styles.serial}>
        {serial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  serial: {flexShrink: 1},
});
