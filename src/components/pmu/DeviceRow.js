import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import formatPmuLabel from '../../utils/formatPmuLabel';
import AppText from '../AppText';
import IconTile from '../IconTile';
import PmuStatusChip from '../site/PmuStatusChip';
import SplitRow from '../SplitRow';

/** A ListCard row with the serial of `device`, and its reading if it has one. */
export default function DeviceRow({label, device, tone = 'accent'}) {
  const {serial, reading} = device;
  return (
    <View style={styles.row}>
      <IconTile icon="hardware-chip-outline" tone={tone} />
      <View style={styles.text}>
        <SplitRow>
          <AppText variant="bodyStrong">{label}</AppText>
          {reading && <PmuStatusChip status={reading.status} />}
        </SplitRow>
        <AppText variant="mono" color="textSecondary">
          {formatPmuLabel(serial, reading?.model)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: spacing.xxs},
});
