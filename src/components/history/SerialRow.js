import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import AppText from '../AppText';

export default function SerialRow({label, serial}) {
  const labelVariant = useIsNarrowWindow() ? 'caption' : 'body';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${serial}`}
      style={styles.row}>
      <AppText variant={labelVariant} color="textSecondary">
        {label}
      </AppText>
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
