import {StyleSheet, View} from 'react-native';

import {radii, sizes} from '../constants/theme';
import useThemedStyles from '../hooks/useThemedStyles';

/** One row of a virtualized list whose rows together look like a ListCard. */
export default function CardSegment({isFirst, isLast, children}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    segment: {
      overflow: 'hidden',
      borderWidth: sizes.border,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: sizes.border,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });
