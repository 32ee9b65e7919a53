import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {createNonNdefTag} from '../../../dev/fakes/fakeTags';
import {CORE_NFC_ERRORS} from '../../support/native/nativeNfc';
import {
  setUpNfcService,
  waitForCleanup,
} from '../../support/native/setUpNfcService';

test('shows the prompt in the system sheet', async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();

  await startWaitingSession();

  expect(nativeNfc.getSheets()).toEqual([
    {icon: 'scanning', text: 'Hold phone near the PMU'},
  ]);
});

test('ends the sheet with a tick and the last prompt', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  await tapTag(createFakePmu(), tag => tag.setPrompt('Settings confirmed'));

  expect(nativeNfc.getSheets()).toEqual([
    {icon: 'tick', text: 'Settings confirmed'},
  ]);
});

test("ends the sheet with the description of the callback's error", async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  await tapTag(createFakePmu(), () => Promise.reject(new Error('Wrong PMU')));

  expect(nativeNfc.getSheets()).toEqual([
    {icon: 'error', text: 'Failed: Wrong PMU'},
  ]);
});

test('ends the sheet with an error for a tag without NDEF support', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  await tapTag(createNonNdefTag());

  expect(nativeNfc.getSheets()).toEqual([
    {icon: 'error', text: 'Failed: notNdef'},
  ]);
});

test.each([
  ['userCancel', 'cancelled'],
  ['timeout', 'timeout'],
  ['systemBusy', 'busy'],
])("reports Core NFC's %s as %s", async (errorName, expectedCode) => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  const {outcome} = await startWaitingSession();

  nativeNfc.closeSheet(CORE_NFC_ERRORS[errorName]);

  expect((await outcome).error.code).toBe(expectedCode);
});

test("does not reopen the sheet after the user's Cancel", async () => {
  const {nativeNfc, startWaitingSession} = setUpNfcService();
  await startWaitingSession();

  nativeNfc.closeSheet(CORE_NFC_ERRORS.userCancel);
  await waitForCleanup();

  expect(nativeNfc.getSheets()).toHaveLength(1);
});

test('succeeds on an immediate retry after a busy reader', async () => {
  const {nativeNfc, startWaitingSession, tapTag} = setUpNfcService();
  const {outcome} = await startWaitingSession();
  nativeNfc.closeSheet(CORE_NFC_ERRORS.systemBusy);
  await outcome;

  expect(await tapTag(createFakePmu({id: '04A1'}))).toEqual({result: '04A1'});
});

test('ignores a prompt once the sheet has closed', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  const outcome = await tapTag(createFakePmu(), async tag => {
    nativeNfc.closeSheet(CORE_NFC_ERRORS.userCancel);
    await tag.setPrompt('Settings confirmed');
    return 'confirmed';
  });

  expect(outcome).toEqual({result: 'confirmed'});
});
