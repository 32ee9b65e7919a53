import Ionicons from '@react-native-vector-icons/ionicons/static';
import {useTheme} from 'react-native-paper';

import {sizes} from '../constants/theme';

/** A decorative Ionicon: the text or control beside it carries the label. */
export default function Icon({name, size = 'md', color = 'text'}) {
  const {colors} = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={sizes.icon[size]}
      color={colors[color]}
    />
  );
}
