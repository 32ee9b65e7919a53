import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {radii, spacing} from '../constants/theme';
import useServices from '../hooks/useServices';
import Card from './Card';

const ROW_COUNT = 5;

export default function SkeletonList({label}) {
  const {Skeleton} = useServices();
  const {colors} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Card key={index}>
          <Skeleton
            backgroundColor={colors.surfaceVariant}
            highlightColor={colors.background}>
            <View style={styles.lines}>
              <View style={styles.titleLine} />
              <View style={styles.bodyLine} />
              <View style={styles.captionLine} />
            </View>
          </Skeleton>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  lines: {gap: spacing.md},
  titleLine: {width: '65%', height: spacing.lg, borderRadius: radii.input},
  bodyLine: {width: '45%', height: spacing.md, borderRadius: radii.input},
  captionLine: {width: '30%', height: spacing.md, borderRadius: radii.input},
});
