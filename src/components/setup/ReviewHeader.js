import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';

/** The first row of a review card: its title and an Edit button. */
export default function ReviewHeader({title, editLabel, onEdit}) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <Button
        compact
        variant="text"
        label="Edit"
        aria-label={editLabel}
        onPress={onEdit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  // The touch target extends into the card's padding.
  button: {margin: -spacing.md},
});
