import {createSelector} from '@reduxjs/toolkit';

import {findDependentItems} from './outboxDependencies';
import {isUserChange} from './outboxItems';
import {planOutbox} from './outboxOrder';

export const selectOutboxItemById = (state, itemId) =>
  state.tables.outbox[itemId];

/** The whole outbox, oldest first. */
export const selectOutboxItems = createSelector(
  [state => state.tables.outbox],
  outbox =>
    Object.values(outbox).sort(
      (first, second) => first.sequence - second.sequence,
    ),
);

export const selectIsOutboxEmpty = state =>
  selectOutboxItems(state).length === 0;

/** The installer's own changes that the server has not accepted yet. */
export const selectPendingChanges = createSelector([selectOutboxItems], items =>
  items.filter(isUserChange),
);

export const selectPendingChangeCount = state =>
  selectPendingChanges(state).length;

const selectBlockersByItemId = createSelector(
  [selectOutboxItems],
  items => planOutbox(items, Date.now()).blockersByItemId,
);

/** The earlier item that must be sent or discarded before this one, if any. */
export const selectBlockingItem = (state, itemId) =>
  selectBlockersByItemId(state).get(itemId);

/** How many other changes are discarded together with `item`. */
export const selectDependentChangeCount = (state, item) =>
  findDependentItems(selectPendingChanges(state), item).length;

/** Whether the server has left the base of the site's queued configuration. */
export function selectIsQueuedConfigurationStale(state, siteId) {
  const item = selectOutboxItems(state).find(
    ({kind, payload}) =>
      kind === 'saveConfiguration' && payload.siteId === siteId,
  );
  const serverConfiguration = state.tables.configurations[siteId];
  if (!item || !serverConfiguration) {
    return false;
  }
  // The server's configuration is the item's own if only the response was lost.
  return ![item.payload.baseConfigurationId, item.id].includes(
    serverConfiguration.id,
  );
}
