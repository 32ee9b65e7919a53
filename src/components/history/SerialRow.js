import {StyleSheet} from 'react-native';

import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import AppText from '../AppText';
import SplitRow from '../SplitRow';

export default function SerialRow({label, serial}) {
  const labelVariant = useIsNarrowWindow() ? 'caption' : 'body';
  return (
    <SplitRow accessible role="group" aria-label={`${label} ${serial}`}>
      <AppText variant={labelVariant} color="textSecondary">
        {label}
      </AppText>
      <AppText variant="mono" style={styles.serial}>
        {serial}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  serial: {flexShrink: 1},
});
