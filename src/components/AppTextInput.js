import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';

import {MAX_FONT_SCALE, spacing, typography} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';

/** A themed, borderless input that fills the row which frames it. */
export default function AppTextInput({style, ...inputProps}) {
  const {colors, dark} = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.brand}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    input: {
      ...typography.input,
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingVertical: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
    },
  });
