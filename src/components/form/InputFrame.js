import {StyleSheet, View} from 'react-native';

import {radii, sizes} from '../../constants/theme';
import useThemedStyles from '../../hooks/useThemedStyles';

/** The outlined row around an input. */
export default function InputFrame({
  focused = false,
  invalid = false,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      // Reserves the width of the focus border, so that the text does not move.
      padding: sizes.focusBorder - sizes.border,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focused: {
      padding: 0,
      borderWidth: sizes.focusBorder,
      // The accent is too close to the error color.
      borderColor: colors.text,
    },
    invalid: {borderColor: colors.error},
  });
