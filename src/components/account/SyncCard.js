import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {getSyncErrorMessage} from '../../constants/syncErrorMessages';
import {spacing} from '../../constants/theme';
import {selectIsOffline} from '../../store/connectivity/connectivitySelectors';
import {selectConflictSiteIds} from '../../store/drafts/draftSelectors';
import {selectPendingChangeCount} from '../../store/outbox/outboxSelectors';
import {
  selectIsSyncing,
  selectLastSyncedAt,
  selectSyncErrorCode,
} from '../../store/sync/syncSelectors';
import {syncRequested} from '../../store/sync/syncSlice';
import formatCount from '../../utils/formatCount';
import showToast from '../../utils/showToast';
import {formatDayAndTime} from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Notice from '../Notice';

function getSummary(pendingChangeCount, conflictCount) {
  if (pendingChangeCount > 0) {
    return {
      title: `${formatCount(pendingChangeCount, 'change')} waiting to sync`,
      icon: 'cloud-upload',
      tone: 'warning',
    };
  }
  if (conflictCount > 0) {
    return {
      title: `${formatCount(conflictCount, 'change')} to review`,
      icon: 'git-compare',
      tone: 'error',
    };
  }
  return {title: 'No changes waiting', icon: 'cloud-done', tone: 'success'};
}

export default function SyncCard({onOpenPendingChanges}) {
  const dispatch = useDispatch();
  const pendingChangeCount = useSelector(selectPendingChangeCount);
  const conflictCount = useSelector(selectConflictSiteIds).length;
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const errorCode = useSelector(selectSyncErrorCode);
  const isSyncing = useSelector(selectIsSyncing);
  const isOffline = useSelector(selectIsOffline);
  const {title, icon, tone} = getSummary(pendingChangeCount, conflictCount);
  const hasChanges = pendingChangeCount + conflictCount > 0;

  function requestSync() {
    if (isOffline) {
      showToast('No connection yet', 'warning');
    } else {
      dispatch(syncRequested());
    }
  }

  return (
    <Card padded={false} contentStyle={styles.content}>
      <ListRow
        left={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={
          lastSyncedAt
            ? `Last synced ${formatDayAndTime(lastSyncedAt)}`
            : 'Not synced yet'
        }
        onPress={hasChanges ? onOpenPendingChanges : undefined}
      />
      {errorCode && (
        <Notice
          tone="error"
          announced={false}
          {...getSyncErrorMessage(errorCode)}
          style={styles.inset}
        />
      )}
      <Button
        variant="outlined"
        icon="sync"
        label={isSyncing ? 'Syncing…' : 'Sync now'}
        loading={isSyncing}
        onPress={requestSync}
        style={styles.inset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: spacing.xs},
  inset: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
