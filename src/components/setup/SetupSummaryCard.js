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

export default function SetupSummaryCard({site}) {
  const pmu = useSelector(state => selectPmuBySerial(state, site.pmuSerial));
  const configuration = useSelector(state =>
    selectSiteConfiguration(state, site.id),
  );

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.identity}>
          <AppText variant="heading">{site.name}</AppText>
          <AppText variant="mono" color="textSecondary">
            {formatPmuLabel(pmu.serial, pmu.model)}
          </AppText>
        </View>
        <SyncBadge siteId={site.id} />
      </View>
      <SettingsSummary settings={configuration} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  identity: {flexShrink: 1},
});
