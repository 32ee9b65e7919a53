import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {sizes, spacing} from '../constants/theme';
import useServices from '../hooks/useServices';
import formatPmuLabel from '../utils/formatPmuLabel';
import showToast from '../utils/showToast';
import AppText from './AppText';
import Icon from './Icon';

/** Shows `serial`, followed by `model` when given. A tap copies the serial. */
export default function CopyableSerial({
  serial,
  model,
  color = 'textSecondary',
}) {
  const {clipboard} = useServices();

  function copySerial() {
    clipboard.copyText(serial);
    showToast('Serial copied');
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={`Copy serial ${serial}`}
      onPress={copySerial}
      style={styles.shrinkable}>
      <View style={styles.row}>
        <AppText variant="mono" color={color} style={styles.shrinkable}>
          {formatPmuLabel(serial, model)}
        </AppText>
        <Icon name="copy-outline" size="sm" color="textSecondary" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  shrinkable: {flexShrink: 1},
});
