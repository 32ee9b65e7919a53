import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import AppText from '../AppText';
import CopyableSerial from '../CopyableSerial';
import ListCard from '../ListCard';
import PmuStatusChip from '../site/PmuStatusChip';

export default function DeviceCard({device}) {
  const {serial, reading} = device;
  return (
    <ListCard>
      <DetailRow label="Serial">
        <CopyableSerial serial={serial} color="text" />
      </DetailRow>
      <DetailRow label="Model">
        <AppText variant="bodyStrong">{reading?.model ?? 'Unknown'}</AppText>
      </DetailRow>
      <DetailRow label="Firmware">
        <AppText variant="bodyStrong">{reading?.firmware ?? 'Unknown'}</AppText>
      </DetailRow>
      {reading && (
        <DetailRow label="Status">
          <PmuStatusChip status={reading.status} />
        </DetailRow>
      )}
    </ListCard>
  );
}

function DetailRow({label, children}) {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  value: {flexShrink: 1},
});
