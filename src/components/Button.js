import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

const LABEL_COLORS = {
  primary: 'onBrand',
  outlined: 'text',
  text: 'accent',
  destructive: 'error',
  destructiveFilled: 'surface',
};

const FILLED_VARIANTS = ['primary', 'destructiveFilled'];

// Paper's Button truncates its label to one line, which fails at 200% text size.
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  style,
  'aria-label': accessibleName = label,
}) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const labelColor = disabled ? 'outline' : LABEL_COLORS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        disabled && FILLED_VARIANTS.includes(variant) && styles.disabledFill,
        style,
      ]}>
      <View style={[styles.content, compact && styles.compactContent]}>
        {loading && (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        )}
        {icon && !loading && <Icon name={icon} color={labelColor} />}
        <AppText
          centered
          variant={compact ? 'bodyStrong' : 'button'}
          color={labelColor}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    button: {borderRadius: radii.button, maxWidth: '100%'},
    primary: {backgroundColor: colors.brand},
    outlined: {borderWidth: sizes.border, borderColor: colors.outline},
    destructiveFilled: {backgroundColor: colors.error},
    disabled: {borderColor: colors.border},
    disabledFill: {backgroundColor: colors.surfaceVariant},
    content: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    compactContent: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    label: {flexShrink: 1},
  });
