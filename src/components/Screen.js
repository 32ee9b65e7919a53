import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {sizes, spacing} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import {selectHasCompletedFirstDownload} from '../store/sync/syncSelectors';
import AppRefreshControl from './AppRefreshControl';
import FixedBar from './FixedBar';
import FormScrollView from './form/FormScrollView';
import LargeTitleHeader from './LargeTitleHeader';
import FirstDownloadBanner from './launch/FirstDownloadBanner';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';

/**
 * The layout of every route, top to bottom: header, offline banner, `toolbar`,
 * body and `footer`. Set `scrollable` to false when the body is a ScreenList.
 */
export default function Screen({
  title,
  largeTitle,
  subtitle,
  backButton = true,
  onBack,
  headerAction,
  offlineBanner = true,
  toolbar,
  scrollable = true,
  refreshing = false,
  onRefresh,
  contentStyle,
  footer,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const isDownloaded = useSelector(selectHasCompletedFirstDownload);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which then needs no space of its own.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <FixedBar>
        {largeTitle ? (
          <LargeTitleHeader
            title={largeTitle}
            subtitle={subtitle}
            action={headerAction}
          />
        ) : (
          <ScreenHeader
            title={title}
            backButton={backButton}
            onBack={onBack}
            action={headerAction}
          />
        )}
        {offlineBanner && <OfflineBanner />}
        {hasTabBar && !isDownloaded && <FirstDownloadBanner />}
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </FixedBar>
      {scrollable ? (
        <FormScrollView
          contentContainerStyle={[styles.content, contentStyle]}
          refreshControl={
            onRefresh && (
              <AppRefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
              />
            )
          }>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && <FixedBar style={styles.footer}>{footer}</FixedBar>}
      <View style={[footer && styles.footerInset, {height: bottomInset}]} />
    </KeyboardAvoidingView>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    toolbar: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    fixedContent: {flex: 1},
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: sizes.border,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    footerInset: {backgroundColor: colors.surface},
  });
