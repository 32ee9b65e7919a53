import {combineReducers, createAction, isAnyOf} from '@reduxjs/toolkit';

import auth, {sessionEnded, sessionStorageFailed} from './auth/authSlice';
import connectivity from './connectivity/connectivitySlice';
import history from './history/historySlice';
import tables from './persistence/tablesReducer';
import sync from './sync/syncSlice';
import {teamApi} from './team/teamApi';

export const sagasCrashed = createAction('app/sagasCrashed');

/** Whether an unexpected error has stopped sync, so that the app must restart. */
export const selectHasCrashed = state => state.hasCrashed;

const combinedReducer = combineReducers({
  auth,
  connectivity,
  hasCrashed: (state = false, action) => state || sagasCrashed.match(action),
  history,
  sync,
  tables,
  [teamApi.reducerPath]: teamApi.reducer,
});

const isSessionEnd = isAnyOf(sessionEnded, sessionStorageFailed);

/** Nothing of one user's state outlasts the session. */
export default function rootReducer(state, action) {
  const keptState = isSessionEnd(action)
    ? {connectivity: state.connectivity}
    : state;
  return combinedReducer(keptState, action);
}
