import {buffers, eventChannel} from 'redux-saga';
import {all, call, getContext, put, select, take} from 'redux-saga/effects';

import {selectIsOffline} from './connectivitySelectors';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
} from './connectivitySlice';

export function* watchConnectivity() {
  const {network, appState} = yield getContext('services');
  yield all([
    call(watchService, network, handleNetworkChange),
    call(watchService, appState, handleAppStateChange),
  ]);
}

function* watchService(service, handleChange) {
  const channel = eventChannel(
    emit => service.subscribe(value => emit({value})),
    buffers.expanding(),
  );
  try {
    while (true) {
      const {value} = yield take(channel);
      yield call(handleChange, value);
    }
  } finally {
    channel.close();
  }
}

function* handleNetworkChange(isConnected) {
  // null means not yet known.
  const isOffline = isConnected === false;
  if (isOffline !== (yield select(selectIsOffline))) {
    yield put(isOffline ? connectionLost() : connectionRestored());
  }
}

function* handleAppStateChange(isForeground) {
  if (isForeground) {
    // iOS reports no network change that happened in the background.
    const {network} = yield getContext('services');
    network.refresh();
  }
  yield put(isForeground ? appForegrounded() : appBackgrounded());
}
