import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing, TOAST_SHADOW} from '../constants/theme';
import {TONE_ICONS} from '../constants/toneIcons';
import useThemedStyles from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

export default function ToastMessage({message, tone}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="status" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant="captionStrong" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      pointerEvents: 'none',
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      // Keeps the toast between the header's back button and its action.
      marginHorizontal: sizes.touchTarget + spacing.xl,
      padding: spacing.md,
      paddingRight: spacing.lg,
      borderRadius: radii.sheet,
      backgroundColor: colors.surfaceVariant,
      boxShadow: TOAST_SHADOW,
    },
    message: {flexShrink: 1},
  });
