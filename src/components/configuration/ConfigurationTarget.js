import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import AppText from '../AppText';
import Serial from '../Serial';
import SplitRow from '../SplitRow';

/** Names the site and the PMU that the screen is about. */
export default function ConfigurationTarget({siteName, serial}) {
  return (
    <SplitRow style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {siteName}
      </AppText>
      <Serial serial={serial} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: {columnGap: spacing.md},
  name: {flexShrink: 1},
});
