import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import {HOURS_PER_DAY} from '../../utils/clockTime';
import getPeakIntervals from '../../utils/getPeakIntervals';
import AppText from '../AppText';

const AXIS_LABELS = ['00', '06', '12', '18', '24'];

function toDayPercentage(hours) {
  return `${(hours / HOURS_PER_DAY) * 100}%`;
}

/** Draws the peak on a 24-hour axis. The times may be incomplete form text. */
export default function PeakHoursBar({peakStart, peakEnd}) {
  const styles = useThemedStyles(createStyles);
  const intervals = getPeakIntervals(peakStart, peakEnd);
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        {intervals.map(({startHour, endHour}) => (
          <View
            key={startHour}
            style={[
              styles.interval,
              {
                left: toDayPercentage(startHour),
                width: toDayPercentage(endHour - startHour),
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map(label => (
          <AppText key={label} variant="caption" color="textSecondary">
            {label}
          </AppText>
        ))}
      </View>
      {intervals.length > 1 && (
        <AppText variant="caption" color="textSecondary">
          The peak runs past midnight.
        </AppText>
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: {gap: spacing.xs},
    track: {
      height: spacing.sm,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    interval: {
      position: 'absolute',
      height: '100%',
      minWidth: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
    axis: {flexDirection: 'row', justifyContent: 'space-between'},
  });
