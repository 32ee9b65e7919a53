import {StyleSheet, View} from 'react-native';
import {Surface, TouchableRipple} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';

export default function Card({
  children,
  padded = true,
  onPress,
  style,
  contentStyle,
  'aria-label': accessibleName,
}) {
  const styles = useThemedStyles(createStyles);
  const content = (
    <View style={[padded && styles.padded, contentStyle]}>{children}</View>
  );

  return (
    <Surface elevation={0} style={[styles.card, style]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          aria-label={accessibleName}
          onPress={onPress}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </Surface>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    padded: {padding: spacing.lg, gap: spacing.md},
  });
