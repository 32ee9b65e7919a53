import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import FixedBar from '../FixedBar';
import Screen from '../Screen';
import SetupDraftList from './SetupDraftList';

// Screen's footer is not used: its surface would merge with the tab bar's.
export default function ScanLayout({actions, children}) {
  return (
    <Screen largeTitle="Scan" scrollable={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <SetupDraftList />
        <View style={styles.message}>{children}</View>
      </ScrollView>
      <FixedBar style={styles.actions}>{actions}</FixedBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg},
  message: {flexGrow: 1, justifyContent: 'center'},
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
