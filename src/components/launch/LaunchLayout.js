import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import FixedBar from '../FixedBar';
import FormScrollView from '../form/FormScrollView';

/** A headerless layout that needs neither the store nor a navigator. */
export default function LaunchLayout({footer, children}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, {paddingTop: insets.top}]}>
      <FormScrollView contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      <FixedBar style={[styles.footer, {marginBottom: insets.bottom}]}>
        {footer}
      </FixedBar>
    </KeyboardAvoidingView>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    content: {
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: 0,
    },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
