import {StyleSheet, View} from 'react-native';

import {PMU_STATUS_BADGES, SYNC_BADGES} from '../../constants/statusBadges';
import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import ListCard from '../ListCard';
import StatusChip from '../StatusChip';

const BADGES = [
  ...Object.values(SYNC_BADGES),
  {
    ...PMU_STATUS_BADGES.ok,
    description:
      'The PMU reported no fault when it was last read. A reading older than a day turns grey.',
  },
  {
    ...PMU_STATUS_BADGES.fault,
    description:
      'The PMU reported a fault. Check the unit, then read it again.',
  },
  {
    ...PMU_STATUS_BADGES.unknown,
    description:
      'The PMU has not been read yet, or reported no status that Amptap knows.',
  },
];

export default function BadgeLegend() {
  return (
    <ListCard>
      {BADGES.map(({label, tone, icon, description}) => (
        <View key={label} style={styles.row}>
          <StatusChip label={label} tone={tone} icon={icon} />
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
