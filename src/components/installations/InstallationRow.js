import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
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
import SplitRow from '../SplitRow';

// Below this width, at the default text size, the badge moves under the name.
const MIN_NAME_WIDTH = 120;

function InstallationRow({siteId, onPress}) {
  const {fontScale} = useWindowDimensions();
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
      <View>
        <SplitRow style={styles.topRow}>
          <AppText
            variant="heading"
            style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            {summary.name}
          </AppText>
          <SyncBadge siteId={siteId} />
        </SplitRow>
        <AppText color="textSecondary" numberOfLines={1}>
          {summary.customerName}
        </AppText>
      </View>
      <SplitRow>
        <Serial serial={summary.pmuSerial} />
        <SplitRow>
          {summary.hasPmuFault && <PmuStatusChip status="fault" />}
          <SiteStatusChip status={summary.status} />
        </SplitRow>
      </SplitRow>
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
  topRow: {alignItems: 'flex-start'},
  name: {flexGrow: 1, flexShrink: 1},
});
