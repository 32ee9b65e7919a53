import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radii, sizes} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';
import Icon from './Icon';

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  filled = false,
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size="lg" color={filled ? 'onBrand' : color} />
    </TouchableRipple>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
    },
    filled: {backgroundColor: colors.brand},
  });
