import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {radii, sizes} from '../constants/theme';

/** The tinted rounded square behind IconTile and Avatar. */
export default function Tile({tone, size, children}) {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        styles[size],
        {backgroundColor: colors.fills[tone]},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  sm: {width: sizes.tile.sm, height: sizes.tile.sm, borderRadius: radii.input},
  md: {width: sizes.tile.md, height: sizes.tile.md, borderRadius: radii.input},
  lg: {width: sizes.tile.lg, height: sizes.tile.lg, borderRadius: radii.card},
  xl: {width: sizes.tile.xl, height: sizes.tile.xl, borderRadius: radii.sheet},
});
