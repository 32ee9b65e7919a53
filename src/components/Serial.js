import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Serial({serial}) {
  return (
    <View style={styles.row}>
      <Icon name="hardware-chip-outline" size="sm" color="textSecondary" />
      <AppText variant="mono" color="textSecondary" style={styles.text}>
        {serial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flexShrink: 1},
});
