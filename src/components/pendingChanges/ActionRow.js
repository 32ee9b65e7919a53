import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../constants/theme';

const MIN_CELL_WIDTH = 116;

/** A wrapping row. Its last child, the destructive one, does not grow. */
export default function ActionRow({children}) {
  const {fontScale} = useWindowDimensions();
  const cells = Children.toArray(children);
  return (
    <View style={styles.row}>
      {cells.slice(0, -1).map(cell => (
        <View
          key={cell.key}
          style={[styles.growingCell, {flexBasis: MIN_CELL_WIDTH * fontScale}]}>
          {cell}
        </View>
      ))}
      {cells.at(-1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  growingCell: {flexGrow: 1, maxWidth: '100%'},
});
