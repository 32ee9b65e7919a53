import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Icon from '../Icon';

export default function FieldError({message}) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size="sm" color="error" />
      </View>
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  icon: {paddingTop: spacing.xxs},
  message: {flex: 1},
});
