import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {selectReportedPmu} from '../../store/sites/siteDetailSelectors';
import AppText from '../AppText';
import CopyableSerial from '../CopyableSerial';
import SiteStatusChip from '../site/SiteStatusChip';
import SplitRow from '../SplitRow';

// A longer name takes more than two lines of the large title at 320 points.
const MAX_LARGE_TITLE_LENGTH = 32;

export default function SiteHeading({site}) {
  const model = useSelector(state => selectReportedPmu(state, site)?.model);
  const isNameLong = site.name.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View>
      <AppText
        role="heading"

        variant={isNameLong ? 'title' : 'largeTitle'}>
        {site.name}
      </AppText>
      <SplitRow style={styles.serialRow}>
        <CopyableSerial serial={site.pmuSerial} model={model} />
        <SiteStatusChip status={site.status} />
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The serial's touch target is taller than its text.
  serialRow: {marginVertical: -spacing.sm},
});
