import {selectUserId} from '../auth/authSelectors';
import {HISTORY_TABLE} from '../persistence/tables';
import {createEmptyHistory} from './historyRows';
import {historyLoaded} from './historySlice';

/** Reads a site's history from storage. Rejects with a StorageError. */
export function loadHistory(siteId) {
  return (dispatch, getState, {database}) =>
    database.runExclusively(async () => {
      const userId = selectUserId(getState());
      const [history] = await database.readRows(userId, HISTORY_TABLE, [
        siteId,
      ]);
      dispatch(
        historyLoaded({siteId, history: history ?? createEmptyHistory()}),
      );
    });
}
