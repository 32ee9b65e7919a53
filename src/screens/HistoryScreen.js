import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import ConfigurationTarget from '../components/configuration/ConfigurationTarget';
import EmptyState from '../components/EmptyState';
import TimelineRow from '../components/history/TimelineRow';
import Screen from '../components/Screen';
import ScreenList from '../components/ScreenList';
import SkeletonList from '../components/SkeletonList';
import {spacing} from '../constants/theme';
import useHistoryEntries from '../hooks/useHistoryEntries';
import usePullToRefresh from '../hooks/usePullToRefresh';
import {selectSiteById} from '../store/records/recordSelectors';
import {buildTimelineRows} from '../utils/historyText';

export default function HistoryScreen({route}) {
  const {siteId} = route.params;
  const site = useSelector(state => selectSiteById(state, siteId));
  const {entries, isLoading, hasFailed, loadEntries} =
    useHistoryEntries(siteId);
  const rows = useMemo(() => buildTimelineRows(entries ?? []), [entries]);
  const refreshProps = usePullToRefresh();

  return (
    <Screen title="History" scrollable={false}>
      <ScreenList
        {...refreshProps}
        data={rows}
        renderItem={({item: {entry, dayHeading, isLastOfDay}}) => (
          <TimelineRow
            siteId={siteId}
            entry={entry}
            dayHeading={dayHeading}
            isLastOfDay={isLastOfDay}
          />
        )}
        ListHeaderComponent={
          site && (
            <ConfigurationTarget siteName={site.name} serial={site.pmuSerial} />
          )
        }
        ListHeaderComponentStyle={styles.header}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyHistory
            isLoading={isLoading}
            hasFailed={hasFailed}
            onRetry={loadEntries}
          />
        }
      />
    </Screen>
  );
}

function EmptyHistory({isLoading, hasFailed, onRetry}) {
  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Couldn't open the history"
        body="It could not be read from this phone's storage. Nothing is lost."
        action={{label: 'Try again', icon: 'refresh', onPress: onRetry}}
      />
    );
  }
  if (isLoading) {
    return <SkeletonList label="Loading history" />;
  }
  return (
    <EmptyState
      icon="time-outline"
      title="No history yet"
      body="Scans and changes to the settings will appear here."
    />
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: spacing.md},
});
