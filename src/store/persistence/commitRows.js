import {selectSession} from '../auth/authSelectors';
import StorageError from './StorageError';
import {rowsCommitted} from './tablesReducer';

/**
 * The only way to change `state.tables`: the rows reach storage first and the
 * store second, so no screen shows as saved what a restart would lose. Rejects
 * with a StorageError, and changes nothing, if the write fails.
 *
 * @param {(state: object) => object[] | Promise<object[]>} buildRowChanges
 *   Returns putRow and deleteRow changes. No other commit runs between this
 *   call and the write.
 */
export function commitRows(buildRowChanges) {
  return (dispatch, getState, {database}) => {
    const session = selectSession(getState());
    return database.runExclusively(async () => {
      // A commit that outlived its session must not reach the next user's.
      if (!session || selectSession(getState()) !== session) {
        throw new StorageError('setMany', new Error('The session has ended'));
      }
      const rowChanges = await buildRowChanges(getState());
      if (rowChanges.length > 0) {
        await database.writeRows(session.user.id, rowChanges);
        dispatch(rowsCommitted(rowChanges));
      }
    });
  };
}
