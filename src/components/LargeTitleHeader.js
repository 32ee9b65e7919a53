import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import AppText from './AppText';
import HeaderSubtitle from './HeaderSubtitle';

export default function LargeTitleHeader({title, subtitle, action}) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {Boolean(subtitle) && <HeaderSubtitle text={subtitle} />}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
