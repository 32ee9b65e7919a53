import {configureStore, createAction} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {all, call, race, take} from 'redux-saga/effects';

import {runSessions} from './auth/sessionSaga';
import {watchConnectivity} from './connectivity/connectivitySaga';
import {createDatabase} from './persistence/createDatabase';
import rootReducer, {sagasCrashed} from './rootReducer';
import {teamApi} from './team/teamApi';

/** Cancels the store's sagas, with their timers, subscriptions and socket. */
export const appStopped = createAction('app/stopped');

/**
 * Creates the store and starts its sagas, which load the stored session.
 * Thunks carry out what the user asks for; sagas run in the background.
 */
export function createAppStore(services) {
  const dependencies = {services, database: createDatabase(services.storage)};
  const sagaMiddleware = createSagaMiddleware({context: dependencies});
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(teamApi.middleware, sagaMiddleware),
  });
  sagaMiddleware
    .run(runRootSaga)
    .toPromise()
    .catch(() => store.dispatch(sagasCrashed()));
  return store;
}

function* runRootSaga() {
  yield race([
    take(appStopped.match),
    all([call(watchConnectivity), call(runSessions)]),
  ]);
}
