import {StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing} from '../constants/theme';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Button from './Button';
import FormScrollView from './form/FormScrollView';
import Overlay from './Overlay';

export default function ConfirmDialog({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  loading = false,
  onConfirm,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  useAnnouncement(visible && title);

  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title}>
      {availableHeight => (
        <Dialog
          visible
          dismissable={!loading}
          // VoiceOver's escape gesture ignores `dismissable`.
          onDismiss={loading ? undefined : onDismiss}
          style={[styles.dialog, {maxHeight: availableHeight - insets.bottom}]}>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(body) && <AppText color="textSecondary">{body}</AppText>}
            {children}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'destructiveFilled' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="outlined"
                disabled={loading}
                onPress={onDismiss}
              />
            </View>
          </FormScrollView>
        </Dialog>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: spacing.lg,
    marginVertical: 0,
    borderRadius: radii.sheet,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  actions: {gap: spacing.sm, marginTop: spacing.sm},
});
