import {useSelector} from 'react-redux';

import EmptyState from '../components/EmptyState';
import ChangeCard from '../components/pendingChanges/ChangeCard';
import ConflictCard from '../components/pendingChanges/ConflictCard';
import Screen from '../components/Screen';
import ScreenList from '../components/ScreenList';
import {selectConflictSiteIds} from '../store/drafts/draftSelectors';
import {selectPendingChanges} from '../store/outbox/outboxSelectors';

function renderRow({item: {conflictSiteId, change}}) {
  return change ? (
    <ChangeCard item={change} />
  ) : (
    <ConflictCard siteId={conflictSiteId} />
  );
}

export default function PendingChangesScreen() {
  const conflictSiteIds = useSelector(selectConflictSiteIds);
  const changes = useSelector(selectPendingChanges);
  const rows = [
    ...conflictSiteIds.map(siteId => ({key: siteId, conflictSiteId: siteId})),
    ...changes.map(change => ({key: change.id, change})),
  ];

  return (
    <Screen title="Pending changes" scrollable={false}>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing is waiting"
            body="Every change saved on this phone has reached your team."
          />
        }
      />
    </Screen>
  );
}
