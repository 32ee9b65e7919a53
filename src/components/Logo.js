import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path, Rect} from 'react-native-svg';

import {sizes, spacing} from '../constants/theme';
import AppText from './AppText';

export default function Logo() {
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label="Amptap" style={styles.logo}>
      <Svg width={sizes.control} height={sizes.control} viewBox="0 0 52 52">
        <Rect width={52} height={52} rx={14} fill={colors.brand} />
        <Path
          d="M29.5 12L16 29h9l-2.5 11L36 23h-9z"
          fill={colors.onBrand}
          stroke={colors.onBrand}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="largeTitle" allowFontScaling={false}>
        Amptap
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
