import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {NFC_PROMPTS} from '../../constants/pmuMessages';
import {sizes, spacing} from '../../constants/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import ScanHint from '../pmu/ScanHint';
import PmuIllustration from '../PmuIllustration';

/** The illustration takes only the height that the text leaves free. */
export default function ScanPrompt() {
  const [freeHeight, setFreeHeight] = useState(sizes.illustration.lg);
  useAnnouncement(NFC_PROMPTS.waiting);

  return (
    <View style={styles.prompt}>
      <View
        style={styles.freeSpace}
        onLayout={({nativeEvent}) => setFreeHeight(nativeEvent.layout.height)}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <PmuIllustration pulsing size="lg" maxDiameter={freeHeight} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText centered role="heading" variant="title">
          {NFC_PROMPTS.waiting}
        </AppText>
        <ScanHint />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {flexGrow: 1, justifyContent: 'center', gap: spacing.md},
  freeSpace: {flexGrow: 1, maxHeight: sizes.illustration.lg},
  centered: {justifyContent: 'center'},
  text: {gap: spacing.sm, paddingBottom: spacing.sm},
});
