import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, sizes, spacing} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';

export default function AttentionFilter({count, checked, onChange}) {
  const styles = useThemedStyles(createStyles);
  const label = `Needs attention · ${count}`;
  return (
    <TouchableRipple
      borderless
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.filter, checked && styles.checked]}>
      <View style={styles.content}>
        <Icon name={checked ? 'flag' : 'flag-outline'} color="accent" />
        <AppText variant="bodyStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon name={checked ? 'close-circle' : 'filter'} color="accent" />
      </View>
    </TouchableRipple>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    filter: {
      borderRadius: radii.input,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    checked: {borderColor: colors.accent, backgroundColor: colors.fills.accent},
    content: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    label: {flex: 1},
  });
