import {createSelector} from '@reduxjs/toolkit';

import {selectConflictSiteIds} from '../drafts/draftSelectors';
import {ITEM_STATUSES} from './outboxItems';
import {selectPendingChanges} from './outboxSelectors';

/** Each unresolved conflict and rejected change, as `{id, isConflict, payload}`. */
export const selectRefusals = createSelector(
  [selectConflictSiteIds, selectPendingChanges],
  (conflictSiteIds, changes) => [
    ...conflictSiteIds.map(siteId => ({
      id: siteId,
      isConflict: true,
      payload: {siteId},
    })),
    ...changes
      .filter(({status}) => status === ITEM_STATUSES.rejected)
      .map(({id, payload}) => ({id, isConflict: false, payload})),
  ],
);
