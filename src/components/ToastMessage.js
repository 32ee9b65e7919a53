import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, sizes, spacing, TOAST_SHADOW} from '../constants/theme';
import {TONE_ICONS} from '../constants/toneIcons';
import useIsFirstRoute from '../hooks/useIsFirstRoute';
import useThemedStyles from '../hooks/useThemedStyles';
import AppText from './AppText';
import FixedBar from './FixedBar';
import Icon from './Icon';

/** Covers the header's title, and leaves its buttons visible. */
export default function ToastMessage({message, tone}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasLargeTitle = useIsFirstRoute();

  return (
    <FixedBar
      role="status"
      style={[
        styles.toast,
        hasLargeTitle && styles.overLargeTitle,
        {marginTop: insets.top + spacing.xs},
      ]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant="captionStrong" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
    </FixedBar>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    toast: {
      pointerEvents: 'none',
      minHeight: sizes.touchTarget,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      marginHorizontal: sizes.touchTarget + spacing.xl,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceVariant,
      boxShadow: TOAST_SHADOW,
    },
    overLargeTitle: {
      minHeight: sizes.control + spacing.lg,
      marginLeft: spacing.md,
    },
    message: {flexShrink: 1},
  });
