import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../constants/theme';
import useCurrentTime from '../../hooks/useCurrentTime';
import {selectReportedPmu} from '../../store/sites/siteDetailSelectors';
import {formatRelativeTime} from '../../utils/time';
import AppText from '../AppText';
import Notice from '../Notice';
import PmuStatusChip from '../site/PmuStatusChip';
import SplitRow from '../SplitRow';

const STALE_AFTER_MS = 24 * 60 * 60 * 1000;

/** What the tag last reported: its status and firmware, and when. */
export default function LastReading({site}) {
  const pmu = useSelector(state => selectReportedPmu(state, site));
  const now = useCurrentTime();
  return (
    <>
      <View style={styles.heading}>
        <SplitRow>
          <AppText role="heading" variant="heading">
            Live info
          </AppText>
          {pmu && (
            <PmuStatusChip
              status={pmu.lastStatus}
              stale={now - Date.parse(site.lastReadAt) > STALE_AFTER_MS}
            />
          )}
        </SplitRow>
        <AppText variant="caption" color="textSecondary">
          {pmu
            ? `Read ${formatRelativeTime(site.lastReadAt)} · Firmware ${pmu.firmware ?? 'Unknown'}`
            : 'This PMU has not been read yet'}
        </AppText>
      </View>
      {pmu?.lastStatus === 'fault' && (
        <Notice
          tone="error"
          icon="warning"
          title="The PMU reported a fault"
          body="Check the unit and read it again. If the fault stays, replace the PMU."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs},
});
