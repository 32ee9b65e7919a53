import {createSelector} from '@reduxjs/toolkit';

import {selectUserId} from '../auth/authSelectors';
import {selectOutboxItems} from '../outbox/outboxSelectors';
import {buildHistoryEntries} from './historyEntries';

/** A site's entries, newest first; null until loadHistory has resolved. */
export const selectHistoryEntries = createSelector(
  [
    (state, siteId) => state.history[siteId],
    state => selectOutboxItems(state),
    selectUserId,
    (state, siteId) => siteId,
  ],
  (history, items, userId, siteId) => {
    const siteItems = items.filter(item => item.payload.siteId === siteId);
    return history ? buildHistoryEntries(history, siteItems, userId) : null;
  },
);
