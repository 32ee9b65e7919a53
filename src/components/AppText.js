import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {MAX_FONT_SCALE, typography} from '../constants/theme';

/** `variant` is a key of `typography`; `color` is a key of the theme's colors. */
export default function AppText({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
