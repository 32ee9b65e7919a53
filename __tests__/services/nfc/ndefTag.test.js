import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  createBlankTag,
  createNonNdefTag,
  createTextTag,
} from '../../../dev/fakes/fakeTags';
import {setUpNfcService} from '../../support/native/setUpNfcService';

const MESSAGE_BYTES = createTextTag('B').readMessage();

test('gives the hardware id of the tag', async () => {
  const {tapTag} = setUpNfcService();

  const {result} = await tapTag(createFakePmu({id: '04A1B2C3'}), tag => tag.id);

  expect(result).toBe('04A1B2C3');
});

test('reads the written message, not the one cached on discovery', async () => {
  const {tapTag} = setUpNfcService();

  const {result} = await tapTag(createTextTag('A'), async tag => {
    await tag.writeMessage(MESSAGE_BYTES);
    return tag.readRecords();
  });

  expect(result).toEqual([{tnf: 1, type: [84], payload: [2, 101, 110, 66]}]);
});

test('reconnects after a write', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();

  await tapTag(createBlankTag(), tag => tag.writeMessage(MESSAGE_BYTES));

  expect(nativeNfc.module.writeNdefMessage).toHaveBeenCalledWith(
    MESSAGE_BYTES,
    {reconnectAfterWrite: true},
    expect.any(Function),
  );
});

test('reads a blank tag as no records', async () => {
  const {tapTag} = setUpNfcService();

  const {result} = await tapTag(createBlankTag(), tag => tag.readRecords());

  expect(result).toEqual([]);
});

test('rejects a tag without NDEF support', async () => {
  const {tapTag} = setUpNfcService();

  const {error} = await tapTag(createNonNdefTag());

  expect(error.code).toBe('notNdef');
});

test.each([true, false])(
  'reports the capacity, and isWritable %s',
  async isWritable => {
    const {tapTag} = setUpNfcService();
    const pmu = createFakePmu({isWritable, capacityBytes: 137});

    const {result} = await tapTag(pmu, tag => tag.getStatus());

    expect(result).toEqual({isWritable, capacityBytes: 137});
  },
);

test.each([
  ['a read', tag => tag.readRecords()],
  ['a status query', tag => tag.getStatus()],
  ['a write', tag => tag.writeMessage(MESSAGE_BYTES)],
])('reports a tag that left before %s as lost', async (_, accessTag) => {
  const {nativeNfc, tapTag} = setUpNfcService();

  const {error} = await tapTag(createFakePmu(), tag => {
    nativeNfc.removeTag();
    return accessTag(tag);
  });

  expect(error).toMatchObject({name: 'NfcError', code: 'tagLost'});
});

test('reports a read that never settles as busy', async () => {
  const {nativeNfc, tapTag} = setUpNfcService();
  nativeNfc.module.getNdefMessage.mockImplementationOnce(() => {});

  const {error} = await tapTag(createFakePmu(), tag => tag.readRecords());

  expect(error.code).toBe('busy');
});
