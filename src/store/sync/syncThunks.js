import {selectUserId} from '../auth/authSelectors';
import {buildHistoryRows} from '../history/historyRows';
import {commitRows} from '../persistence/commitRows';
import {putRow, RECORD_ID_FIELDS} from '../persistence/tables';
import {pullRequested} from './syncSlice';

/** Resolves when a pull that started after this call has ended, even in failure. */
export function pullChanges() {
  return dispatch =>
    new Promise(onSettled => dispatch(pullRequested({onSettled})));
}

/**
 * Stores the server's `changedRecords`, and then the rows from
 * `buildFinalRows`, which therefore never get ahead of the records.
 */
export function commitServerRecords(changedRecords, buildFinalRows) {
  return (dispatch, getState, {database}) =>
    dispatch(
      commitRows(async state => [
        ...(await buildHistoryRows(
          database,
          selectUserId(state),
          changedRecords,
        )),
        ...buildRecordRows(state.tables, changedRecords),
        ...buildFinalRows(state),
      ]),
    );
}

function buildRecordRows(tables, changedRecords) {
  return Object.entries(RECORD_ID_FIELDS).flatMap(([table, idField]) =>
    changedRecords[table]
      .filter(record => isNewerRecord(record, tables[table][record[idField]]))
      .map(record => putRow(table, record[idField], record)),
  );
}

// The server's timestamps have a fixed width, so they compare as strings.
function isNewerRecord(record, storedRecord) {
  return !storedRecord || record.updatedAt > storedRecord.updatedAt;
}
