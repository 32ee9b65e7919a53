import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import Serial from '../Serial';

/** Names the site and the PMU that the screen is about. */
export default function ConfigurationTarget({siteName, serial}) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {siteName}
      </AppText>
      <Serial serial={serial} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  name: {flexShrink: 1},
});
