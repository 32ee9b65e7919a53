import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import AppRefreshControl from './AppRefreshControl';

/** A FlatList with the margins and pull-to-refresh of a Screen's body. */
export default function ScreenList({
  refreshing = false,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) {
  return (
    <FlatList
      // Lets a hardware keyboard scroll rows that are not controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <AppRefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }
      {...listProps}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  separator: {height: spacing.md},
});
