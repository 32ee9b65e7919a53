import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SITE_STATUS_LABELS, SYNC_BADGES} from '../../constants/statusBadges';
import {spacing} from '../../constants/theme';
import {selectSiteSummary} from '../../store/sites/siteSummary';
import AppText from '../AppText';
import Card from '../Card';
import Serial from '../Serial';
import PmuStatusChip from '../site/PmuStatusChip';
import SiteStatusChip from '../site/SiteStatusChip';
import SyncBadge from '../site/SyncBadge';

// Below this width the badge moves under the name.
const MIN_NAME_WIDTH = 120;

function InstallationRow({siteId, onPress}) {
  const summary = useSelector(
    state => selectSiteSummary(state, siteId),
    shallowEqual,
  );
  if (!summary) {
    return null;
  }
  return (
    <Card
      aria-label={describeSite(summary)}
      onPress={() => onPress(siteId)}
      contentStyle={styles.content}>
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.names}>
          <AppText variant="heading">{summary.name}</AppText>
          <AppText color="textSecondary" numberOfLines={1}>
            {summary.customerName}
          </AppText>
        </View>
        <SyncBadge siteId={siteId} />
      </View>
      <View style={styles.row}>
        <Serial serial={summary.pmuSerial} />
        <View style={styles.row}>
          {summary.hasPmuFault && <PmuStatusChip status="fault" />}
          <SiteStatusChip status={summary.status} />
        </View>
      </View>
    </Card>
  );
}

export default memo(InstallationRow);

function describeSite(summary) {
  return [
    summary.name,
    summary.customerName,
    summary.pmuSerial,
    SITE_STATUS_LABELS[summary.status],
    SYNC_BADGES[summary.syncState].label,
    summary.hasPmuFault && 'PMU fault',
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  topRow: {alignItems: 'flex-start'},
  names: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH},
});
