import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import {
  selectPmuBySerial,
  selectSiteConfiguration,
} from '../../store/records/recordSelectors';
import formatPmuLabel from '../../utils/formatPmuLabel';
import AppText from '../AppText';
import Card from '../Card';
import SettingsSummary from '../configuration/SettingsSummary';
import SyncBadge from '../site/SyncBadge';
import SplitRow from '../SplitRow';

export default function SetupSummaryCard({site}) {
  const pmu = useSelector(state => selectPmuBySerial(state, site.pmuSerial));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, site.id),
  );

  return (
    <Card>
      <SplitRow style={styles.header}>
        <View style={styles.identity}>
          <AppText variant="heading">{site.name}</AppText>
          <AppText variant="mono" color="textSecondary">
            {formatPmuLabel(pmu.serial, pmu.model)}
          </AppText>
        </View>
        <SyncBadge siteId={site.id} />
      </SplitRow>
      <SettingsSummary settings={configuration} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {rowGap: spacing.sm},
  identity: {flexShrink: 1},
});
