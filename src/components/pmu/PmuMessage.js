import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import IconTile from '../IconTile';

const MAX_TEXT_WIDTH = 304;

/** The announced outcome of reading or writing a PMU. */
export default function PmuMessage({icon, tone, title, body}) {
  useAnnouncement(`${title}\n${body}`);
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} size="xl" />
      <AppText centered role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText centered color="textSecondary">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    maxWidth: MAX_TEXT_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: {marginTop: spacing.sm},
});
