import {createFakeNfc} from '../../../dev/fakes/fakeNfc';
import {createNonNdefTag, createTextTag} from '../../../dev/fakes/fakeTags';

const OLD_MESSAGE = createTextTag('old').readMessage();
const NEW_MESSAGE = createTextTag('new').readMessage();

async function rewriteTag(tag) {
  await tag.readRecords();
  await tag.writeMessage(NEW_MESSAGE);
  return tag.readRecords();
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

test('gives an earlier tap to the next session only', async () => {
  const nfc = createFakeNfc();
  nfc.presentTag(createTextTag('old'));
  await nfc.runTagSession({}, rewriteTag);

  nfc.runTagSession({}, rewriteTag);
  await flushPromises();

  expect(nfc.isWaitingForTag()).toBe(true);
});

test.each([
  ['read', OLD_MESSAGE],
  ['beforeWrite', OLD_MESSAGE],
  ['duringWrite', []],
  ['reconnect', NEW_MESSAGE],
  ['afterWrite', NEW_MESSAGE],
])('loses a tag that leaves at %s', async (leavesAt, expectedMessage) => {
  const nfc = createFakeNfc();
  const tag = createTextTag('old');
  nfc.presentTag(tag, {leavesAt});

  const session = nfc.runTagSession({}, rewriteTag);

  await expect(session).rejects.toMatchObject({code: 'tagLost'});
  expect(tag.readMessage()).toEqual(expectedMessage);
});

test('holds a paused write until the tap is resumed', async () => {
  const nfc = createFakeNfc();
  const tag = createTextTag('old');
  nfc.presentTag(tag, {pausesAt: 'write'});
  const session = nfc.runTagSession({}, rewriteTag);
  await flushPromises();
  expect(tag.readMessage()).toEqual(OLD_MESSAGE);

  nfc.resumeTap();
  await session;

  expect(tag.readMessage()).toEqual(NEW_MESSAGE);
});

test('rejects a tag without NDEF support', async () => {
  const nfc = createFakeNfc();
  nfc.presentTag(createNonNdefTag());

  const session = nfc.runTagSession({}, rewriteTag);

  await expect(session).rejects.toMatchObject({code: 'notNdef'});
});

test('closes a session whose signal is aborted', async () => {
  const nfc = createFakeNfc();
  const controller = new AbortController();
  const session = nfc.runTagSession({signal: controller.signal}, rewriteTag);
  await flushPromises();

  controller.abort();

  await expect(session).rejects.toMatchObject({code: 'cancelled'});
  expect(nfc.isSessionOpen()).toBe(false);
});
