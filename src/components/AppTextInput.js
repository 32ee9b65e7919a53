import {useContext} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';

import {spacing, typography} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import {MaxFontScaleContext} from './FixedBar';

/**
 * A themed, borderless input that fills the row which frames it. `variant` is
 * a key of `typography`.
 */
export default function AppTextInput({
  variant = 'input',
  style,
  ...inputProps
}) {
  const {colors, dark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.brand}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[typography[variant], styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingVertical: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
    },
  });
