import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import Card from './Card';
import IconTile from './IconTile';
import ListRow from './ListRow';

/** A card headed by an icon and a ListRow, which takes the remaining props. */
export default function StatusCard({icon, tone, children, ...rowProps}) {
  return (
    <Card padded={false} contentStyle={styles.card}>
      <ListRow left={<IconTile icon={icon} tone={tone} />} {...rowProps} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
