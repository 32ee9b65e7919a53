import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Shows `illustration`, or else a tile with `icon`. `action` is Button's props. */
export default function EmptyState({
  title,
  body,
  icon,
  tone = 'accent',
  illustration,
  action,
  children,
}) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} tone={tone} size="xl" />}
      <View style={styles.text}>
        <AppText centered role="heading" variant="heading">
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText centered color="textSecondary">
            {body}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: {alignSelf: 'stretch', gap: spacing.xs},
  action: {minWidth: sizes.illustration.md},
});
