import {
  all,
  call,
  getContext,
  put,
  putResolve,
  race,
  spawn,
  take,
} from 'redux-saga/effects';

import {runOutbox} from '../outbox/outboxSaga';
import StorageError from '../persistence/StorageError';
import {
  ALL_TABLES,
  CACHE_TABLES,
  IN_MEMORY_TABLES,
} from '../persistence/tables';
import {runPulls} from '../sync/pullSaga';
import {runRealtime} from '../sync/realtimeSaga';
import {
  sessionEnded,
  sessionLoadRequested,
  sessionStarted,
  sessionStorageFailed,
  signOutRequested,
  tokenRefused,
} from './authSlice';

export function* runSessions() {
  while (true) {
    try {
      yield call(runStoredSession);
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
      yield put(sessionStorageFailed());
    }
    yield take(sessionLoadRequested.match);
  }
}

function* runStoredSession() {
  const database = yield getContext('database');
  const session = yield call(database.readSession);
  if (!session) {
    yield put(sessionEnded({wasSignedOutByServer: false}));
    return;
  }
  const userId = session.user.id;
  const tables = yield call(database.readTables, userId, IN_MEMORY_TABLES);
  yield put(sessionStarted({session, tables}));

  const {signOut} = yield race({
    signOut: take(signOutRequested.match),
    refusal: take(tokenRefused.match),
    sync: all([call(runPulls), call(runOutbox), call(runRealtime)]),
  });
  if (signOut) {
    yield spawn(revokeToken, session.token);
  }
  yield putResolve(endSession(userId, {wasSignedOutByServer: !signOut}));
}

/** After a refused token, the outbox and drafts stay for the user's return. */
function endSession(userId, {wasSignedOutByServer}) {
  return (dispatch, getState, {database}) =>
    database.runExclusively(async () => {
      const tableNames = wasSignedOutByServer ? CACHE_TABLES : ALL_TABLES;
      await database.removeTables(userId, tableNames);
      await database.removeSession();
      // Inside the lock, so that a commit waiting for it finds no session.
      dispatch(sessionEnded({wasSignedOutByServer}));
    });
}

function* revokeToken(token) {
  const {api} = yield getContext('services');
  try {
    yield call(api.logOut, {token});
  } catch {
    // Sign-out works offline: the phone forgets the token, which then expires.
  }
}
