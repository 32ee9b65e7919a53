import {StyleSheet, View} from 'react-native';

import useThemedStyles from '../../hooks/useThemedStyles';
import Logo from '../Logo';

export default function Splash() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
