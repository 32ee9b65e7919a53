import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {maxFontScales, typography} from '../constants/theme';
import {MaxFontScaleContext} from './FixedBar';

/** `variant` is a key of `typography`; `color` is a key of the theme's colors. */
export default function AppText({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    maxFontScales.byVariant[variant] ?? Infinity,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        {color: colors[color]},
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
