import {StyleSheet, View} from 'react-native';

import {LIMITS, TARIFF_LABELS} from '../../constants/settings';
import {spacing} from '../../constants/theme';
import {formatPeakHours} from '../../utils/settingsText';
import AppText from '../AppText';
import PeakHoursBar from './PeakHoursBar';

export default function SettingsSummary({settings}) {
  const peakHours = formatPeakHours(settings);
  return (
    <View style={styles.summary}>
      <View style={styles.limits}>
        {Object.entries(LIMITS).map(([name, {label, unit}]) => (
          <View key={name} accessible style={styles.limit}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="title">
              {settings[name]}{' '}
              <AppText variant="captionStrong" color="textSecondary">
                {unit}
              </AppText>
            </AppText>
          </View>
        ))}
      </View>
      <View accessible style={styles.tariff}>
        <AppText color="textSecondary">
          {peakHours ? 'Peak hours' : 'Tariff'}
        </AppText>
        <AppText variant="bodyStrong">
          {peakHours ?? TARIFF_LABELS.flat}
        </AppText>
      </View>
      {peakHours && (
        <PeakHoursBar
          peakStart={settings.peakStart}
          peakEnd={settings.peakEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  limits: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  limit: {flexGrow: 1, maxWidth: '100%'},
  tariff: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
