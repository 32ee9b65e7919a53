import {StyleSheet, View} from 'react-native';

import {NFC_PROMPTS} from '../../constants/pmuMessages';
import {spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import PmuIllustration from '../PmuIllustration';

export default function ScanPrompt() {
  useAnnouncement(NFC_PROMPTS.waiting);
  return (
    <View style={styles.prompt}>
      <PmuIllustration pulsing size="lg" />
      <View style={styles.text}>
        <AppText centered role="heading" variant="title">
          {NFC_PROMPTS.waiting}
        </AppText>
        <AppText centered color="textSecondary">
          Keep it still against the NFC mark.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.xl},
  text: {gap: spacing.sm},
});
