import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {sizes, spacing} from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * `badge` moves below the text when both do not fit on one line. With
 * `minTextWidth`, the text first wraps down to that width.
 */
export default function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  subtitleVariant = 'caption',
  titleColor,
  minTextWidth,
  left,
  badge,
  right,
  onPress,
  chevron = Boolean(onPress),
  role = 'button',
  ...touchableProps
}) {
  const content = (
    <View style={styles.row}>
      {left}
      <View style={styles.body}>
        <View style={[styles.text, {flexBasis: minTextWidth}]}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant={subtitleVariant}
              color="textSecondary"
              numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {right}
      {chevron && <Icon name="chevron-forward" color="outline" />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      role={role}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      {...touchableProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexShrink: 1, gap: spacing.xxs},
});
