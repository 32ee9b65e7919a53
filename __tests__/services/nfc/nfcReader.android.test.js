import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  setUpNfcService,
  waitForCleanup,
} from '../../support/native/setUpNfcService';

test('waits for a tag in reader mode, with the A, B, F and V flags', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();

  await startWaitingSession();

  expect(nativeNfc.getRegistration()).toMatchObject({
    isReaderModeEnabled: true,
    readerModeFlags: 0b1111,
  });
});

test('leaves reader mode 5 s after a session', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  await startWaitingSession();
  nativeNfc.presentTag(createFakePmu());

  await jest.advanceTimersByTimeAsync(4999);
  expect(nativeNfc.getRegistration()).not.toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(nativeNfc.getRegistration()).toBeNull();
});

test('stays in reader mode for a session that follows another', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  const scan = await startWaitingSession();
  scan.abort();

  await startWaitingSession();

  expect(nativeNfc.isWaitingForTag()).toBe(true);
});

test('repeats a cancellation that arrived before the request', async () => {
  const {nativeNfc, startSession} = setUpNfcService();
  const session = startSession();
  // The library awaits this call before it sends the request.
  nativeNfc.module.hasTagEventRegistration.mockImplementationOnce(callback => {
    session.abort();
    setTimeout(() => callback(null, true), 10);
  });

  await waitForCleanup();

  expect(nativeNfc.module.requestTechnology).toHaveBeenCalledTimes(1);
  expect(nativeNfc.isRequestOpen()).toBe(false);
});

test('reports an NDEF tag that fails to connect as lost', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  const {outcome} = await startWaitingSession();

  nativeNfc.presentTag(createFakePmu(), {canConnect: false});

  expect((await outcome).error.code).toBe('tagLost');
});

test('rejects a session while NFC is off', async () => {
  const {nativeNfc, startSession} = setUpNfcService();
  nativeNfc.setEnabled(false);

  const {error} = await startSession().outcome;

  expect(error.code).toBe('disabled');
});

test('rejects a waiting session when NFC is switched off', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  const {outcome} = await startWaitingSession();

  nativeNfc.setEnabled(false);

  expect((await outcome).error.code).toBe('disabled');
});

test('leaves the outcome to the callback when NFC is switched off during a tap', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  const outcome = await tapTag(createFakePmu(), tag => {
    nativeNfc.setEnabled(false);
    return tag.readRecords().catch(error => `unconfirmed: ${error.code}`);
  });

  expect(outcome).toEqual({result: 'unconfirmed: disabled'});
});

test('reports NFC being switched off and on', async () => {
  const {nativeNfc, nfc} = setUpNfcService();
  const listener = jest.fn();
  nfc.subscribeToAvailability(listener);
  await nfc.getAvailability();

  nativeNfc.setEnabled(false);
  nativeNfc.setEnabled(true);

  expect(listener.mock.calls).toEqual([['disabled'], ['enabled']]);
});

test('reports nothing after unsubscribing', async () => {
  const {nativeNfc, nfc} = setUpNfcService();
  const listener = jest.fn();
  const unsubscribe = nfc.subscribeToAvailability(listener);
  await nfc.getAvailability();

  unsubscribe();
  nativeNfc.setEnabled(false);

  expect(listener).not.toHaveBeenCalled();
});

test('opens the NFC settings', async () => {
  const {nativeNfc, nfc} = setUpNfcService();

  await nfc.openSettings();

  expect(nativeNfc.module.goToNfcSetting).toHaveBeenCalledTimes(1);
});
