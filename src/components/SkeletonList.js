import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {radii, sizes, spacing} from '../constants/theme';
import useServices from '../hooks/useServices';
import Card from './Card';
import ListCard from './ListCard';

const ROW_COUNT = 5;

/** Draws a card per item, or with `withAvatars` one card of avatar rows. */
export default function SkeletonList({label, withAvatars = false}) {
  const {Skeleton} = useServices();
  const {colors} = useTheme();

  const rows = Array.from({length: ROW_COUNT}, (_, index) => (
    <View key={index} style={styles.padding}>
      <Skeleton
        backgroundColor={colors.surfaceVariant}
        highlightColor={colors.background}>
        <View style={styles.row}>
          {withAvatars && <View style={styles.avatar} />}
          <View style={styles.lines}>
            <View style={styles.titleLine} />
            <View style={styles.bodyLine} />
            {!withAvatars && <View style={styles.captionLine} />}
          </View>
        </View>
      </Skeleton>
    </View>
  ));

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {withAvatars ? (
        <ListCard>{rows}</ListCard>
      ) : (
        rows.map(row => (
          <Card key={row.key} padded={false}>
            {row}
          </Card>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  padding: {padding: spacing.lg},
  row: {flexDirection: 'row', gap: spacing.md},
  avatar: {
    width: sizes.tile.md,
    height: sizes.tile.md,
    borderRadius: radii.input,
  },
  lines: {flex: 1, gap: spacing.md},
  titleLine: {width: '65%', height: spacing.lg, borderRadius: radii.input},
  bodyLine: {width: '45%', height: spacing.md, borderRadius: radii.input},
  captionLine: {width: '30%', height: spacing.md, borderRadius: radii.input},
});
