import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

import {radii, sizes, spacing} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';

// Contour lines in two corners, which leave the centre clear for the text.
const CONTOURS_PATH = [
  'M-4 30C18 34 34 18 36 -4',
  'M-4 52C30 60 62 30 62 -4',
  'M-4 74C24 80 44 66 60 50S92 26 90 -4',
  'M364 118C340 114 326 134 322 156',
  'M364 96C330 88 302 120 296 156',
  'M364 18C346 20 332 10 330 -4',
  'M364 40C334 44 306 24 304 -4',
].join('');

/** Replaces the map. `title` and `body` give the reason. */
export default function MapPlaceholder({icon, title, body}) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.placeholder}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 152"
          preserveAspectRatio="none">
          <Path
            d={CONTOURS_PATH}
            fill="none"
            stroke={colors.outline}
            strokeOpacity={0.22}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <View style={styles.icon}>
        <Icon name={icon} color="textSecondary" />
      </View>
      <AppText centered variant="bodyStrong">
        {title}
      </AppText>
      <AppText centered variant="caption" color="textSecondary">
        {body}
      </AppText>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    placeholder: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      padding: spacing.lg,
      backgroundColor: colors.surfaceVariant,
    },
    icon: {
      width: sizes.tile.md,
      height: sizes.tile.md,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
  });
