import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import {TONE_ICONS} from '../constants/toneIcons';
import AppText from './AppText';
import Icon from './Icon';

export default function ToastMessage({message, tone}) {
  const {colors} = useTheme();
  return (
    <View
      role="status"
      style={[
        styles.toast,
        {borderColor: colors[tone], backgroundColor: colors.fills[tone]},
      ]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Keeps the toast between the header's back button and its action.
    marginHorizontal: sizes.touchTarget + spacing.xl,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderRadius: radii.card,
  },
  message: {flexShrink: 1},
});
