import {selectUserById} from '../records/recordSelectors';

/** A change can be pulled a page before the record of the user who made it. */
export const selectUserName = (state, userId) =>
  selectUserById(state, userId)?.name || 'A teammate';
