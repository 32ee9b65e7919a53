import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createNetworkService} from '../../src/services/networkService';

const OFFLINE_STATE = {type: 'none', isConnected: false};

async function subscribeToNetwork() {
  const network = createNetworkService();
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {network, listener, unsubscribe};
}

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  global.fetch = jest.fn();
});

test('reports the current connectivity on subscribing', async () => {
  const {listener} = await subscribeToNetwork();

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', async () => {
  const {listener} = await subscribeToNetwork();

  emitNativeState(OFFLINE_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports on refresh a change that had no event', async () => {
  const {network, listener} = await subscribeToNetwork();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(OFFLINE_STATE);

  await network.refresh();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports nothing after unsubscribing', async () => {
  const {listener, unsubscribe} = await subscribeToNetwork();

  unsubscribe();
  emitNativeState(OFFLINE_STATE);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability probe', async () => {
  await subscribeToNetwork();

  await jest.advanceTimersByTimeAsync(120000);

  expect(global.fetch).not.toHaveBeenCalled();
});
