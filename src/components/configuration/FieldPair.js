import {Children} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {spacing} from '../../constants/theme';

const MIN_FIELD_WIDTH = 116;

/** Puts two fields side by side, and stacks them when the text is enlarged. */
export default function FieldPair({children}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.column, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, flexShrink: 1},
});
