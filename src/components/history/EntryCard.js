import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import Card from '../Card';

/** A Card with less padding, since the timeline takes part of the width. */
export default function EntryCard({children}) {
  return <Card contentStyle={styles.content}>{children}</Card>;
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.md},
});
