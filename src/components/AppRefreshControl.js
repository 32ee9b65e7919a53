import {RefreshControl} from 'react-native';
import {useTheme} from 'react-native-paper';

// ScrollView clones this element with `style` and `children` on Android, so
// every prop is forwarded.
export default function AppRefreshControl(props) {
  const {colors} = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
