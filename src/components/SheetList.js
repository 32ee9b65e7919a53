import {FlatList, StyleSheet} from 'react-native';

import {spacing} from '../constants/theme';

/** The FlatList of a BottomSheet that has `scrollable` set to false. */
export default function SheetList(listProps) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The rows have their own padding, and extend to the edges of the sheet.
  list: {marginHorizontal: -spacing.lg, marginBottom: -spacing.lg},
});
