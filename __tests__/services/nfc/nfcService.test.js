import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  setUpNfcService,
  waitForCleanup,
} from '../../support/native/setUpNfcService';

const createPmu = () => createFakePmu({id: '04A1'});

test.each([
  [true, 'enabled'],
  [false, 'unsupported'],
])('with isSupported %s reports NFC as %s', async (isSupported, expected) => {
  const {nfc} = setUpNfcService({isSupported});

  expect(await nfc.getAvailability()).toBe(expected);
});

test('rejects a session on a phone without NFC', async () => {
  const {startSession} = setUpNfcService({isSupported: false});

  const {error} = await startSession().outcome;

  expect(error.code).toBe('unsupported');
});

test.each([
  ['returns', async () => {}],
  ['throws', () => Promise.reject(new Error('Wrong PMU'))],
])('ends the request when the callback %s', async (_, onTag) => {
  const {nativeNfc, tapTag} = setUpNfcService();

  await tapTag(createPmu(), onTag);

  expect(nativeNfc.isRequestOpen()).toBe(false);
});

test("rethrows the callback's error unchanged", async () => {
  const {tapTag} = setUpNfcService();
  const callbackError = new Error('Wrong PMU');

  const {error} = await tapTag(createPmu(), () =>
    Promise.reject(callbackError),
  );

  expect(error).toBe(callbackError);
});

test('returns the result without waiting for the request to end', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  nativeNfc.module.cancelTechnologyRequest.mockImplementation(() => {});
  const {outcome} = await startWaitingSession();

  nativeNfc.presentTag(createPmu());

  expect(await outcome).toEqual({result: '04A1'});
});

describe('aborting', () => {
  test('ends a request that waits for a tag', async () => {
    const {nativeNfc, startWaitingSession} = setUpNfcService();
    const {abort, outcome} = await startWaitingSession();

    abort();
    await waitForCleanup();

    expect((await outcome).error.code).toBe('cancelled');
    expect(nativeNfc.isRequestOpen()).toBe(false);
  });

  test('in the same tick opens no request', async () => {
    const {nativeNfc, startSession} = setUpNfcService();

    startSession().abort();
    await waitForCleanup();

    expect(nativeNfc.module.requestTechnology).not.toHaveBeenCalled();
  });

  test('before the session starts rejects it', async () => {
    const {startSession} = setUpNfcService();
    const controller = new AbortController();
    controller.abort();

    const {error} = await startSession(jest.fn(), controller).outcome;

    expect(error.code).toBe('cancelled');
  });

  test('prevents a write that the callback attempts afterwards', async () => {
    const {nativeNfc, startWaitingSession} = setUpNfcService();
    const session = await startWaitingSession(tag => {
      session.abort();
      return tag.writeMessage([0xd0, 0, 0]);
    });

    nativeNfc.presentTag(createPmu());
    await waitForCleanup();

    expect(nativeNfc.module.writeNdefMessage).not.toHaveBeenCalled();
  });
});

describe('the next session works', () => {
  test('straight after a completed one', async () => {
    const {nativeNfc, startWaitingSession, tapTag} = setUpNfcService();
    const scan = await startWaitingSession();
    nativeNfc.presentTag(createPmu());
    await scan.outcome;

    expect(await tapTag(createPmu())).toEqual({result: '04A1'});
  });

  test('in the tick that aborted the previous one', async () => {
    const {startWaitingSession, tapTag} = setUpNfcService();
    const scan = await startWaitingSession();

    scan.abort();

    expect(await tapTag(createPmu())).toEqual({result: '04A1'});
  });

  test('after a queued one was aborted', async () => {
    const {startSession, startWaitingSession, tapTag} = setUpNfcService();
    const scan = await startWaitingSession();

    scan.abort();
    startSession().abort();

    expect(await tapTag(createPmu())).toEqual({result: '04A1'});
  });

  test('after a request and its cancellation never settled', async () => {
    const {nativeNfc, startSession, tapTag} = setUpNfcService();
    nativeNfc.module.requestTechnology.mockImplementationOnce(() => {});
    nativeNfc.module.cancelTechnologyRequest.mockImplementationOnce(() => {});
    startSession();
    await jest.advanceTimersByTimeAsync(60000);

    expect(await tapTag(createPmu())).toEqual({result: '04A1'});
  });
});

test('times out when no tag arrives within 60 s', async () => {
  const {nativeNfc, startSession} = setUpNfcService();
  const {outcome} = startSession();

  await jest.advanceTimersByTimeAsync(60000);

  expect((await outcome).error.code).toBe('timeout');
  expect(nativeNfc.isRequestOpen()).toBe(false);
});
