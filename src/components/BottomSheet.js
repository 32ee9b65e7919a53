import {StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, sizes, spacing} from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import useThemedStyles from '../hooks/useThemedStyles';
import AppText from './AppText';
import FixedBar from './FixedBar';
import FormScrollView from './form/FormScrollView';
import IconButton from './IconButton';
import Overlay from './Overlay';

/**
 * Fits its content and scrolls. With `scrollable` false it takes its maximum
 * height instead, for a child FlatList. `label` names a sheet without `title`.
 */
export default function BottomSheet({
  visible,
  title,
  label = title,
  onDismiss,
  dismissable = true,
  scrollable = true,
  footer,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(visible && title);

  if (!visible) {
    return null;
  }
  return (
    <Overlay label={label}>
      {availableHeight => (
        <Modal
          visible
          dismissable={dismissable}
          // Paper calls onDismiss for VoiceOver's escape gesture regardless of `dismissable`.
          onDismiss={dismissable ? onDismiss : undefined}
          overlayAccessibilityLabel="Dismiss"
          style={styles.wrapper}
          contentContainerStyle={[
            styles.sheet,
            scrollable
              ? {maxHeight: availableHeight}
              : {height: availableHeight},
            {paddingBottom: insets.bottom},
          ]}>
          {Boolean(title) && (
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {dismissable && (
                <IconButton
                  icon="close"
                  label="Close"
                  color="textSecondary"
                  onPress={onDismiss}
                />
              )}
            </View>
          )}
          {scrollable ? (
            <FormScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer && <FixedBar style={styles.footer}>{footer}</FixedBar>}
        </Modal>
      )}
    </Overlay>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    wrapper: {justifyContent: 'flex-end', marginBottom: 0},
    sheet: {
      paddingTop: spacing.md,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    fill: {flex: 1},
    header: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: {flex: 1, paddingVertical: spacing.sm},
    content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
    footer: {
      gap: spacing.sm,
      padding: spacing.lg,
      paddingTop: spacing.xs,
    },
  });
