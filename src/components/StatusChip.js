import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {radii, spacing} from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusChip({label, tone = 'neutral', icon, style}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors.fills[tone]}, style]}>
      {icon && <Icon name={icon} size="sm" color={tone} />}
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
