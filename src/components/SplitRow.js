import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';

/** Two children at opposite ends of a row, which wraps at a large text size. */
export default function SplitRow({style, ...viewProps}) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
