import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import {TONE_ICONS} from '../constants/toneIcons';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

/** An inline banner. `action` is `{label, onPress}`. */
export default function Notice({
  title,
  body,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  announced = true,
  children,
  style,
}) {
  const {colors} = useTheme();
  useAnnouncement(announced && [title, body].filter(Boolean).join('. '));

  return (
    <View
      role={announced ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors.fills[tone]}, style]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={tone} />
        <AppText variant="bodyStrong" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      {Boolean(body) && (
        <AppText variant="caption" color={tone}>
          {body}
        </AppText>
      )}
      {children}
      {action && (
        <TouchableRipple
          borderless
          role="button"
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, {borderColor: colors[tone]}]}>
          <AppText centered variant="bodyStrong" color={tone}>
            {action.label}
          </AppText>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderRadius: radii.input,
  },
});
