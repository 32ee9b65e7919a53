import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

/** The NDEF capacity of an NTAG216. */
export const DEFAULT_CAPACITY_BYTES = 868;

/** A passive tag: it stores an NDEF message and never changes it. */
function createFakeTag({records, isNdef = true}) {
  let messageBytes = Ndef.encodeMessage(records);

  return {
    id: '04FFFFFFFFFFFF',
    isNdef,
    isWritable: true,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    readMessage: () => messageBytes,
    writeMessage(bytes) {
      messageBytes = bytes;
    },
  };
}

export function createBlankTag() {
  return createFakeTag({records: []});
}

export function createNonNdefTag() {
  return createFakeTag({records: [], isNdef: false});
}

export function createTextTag(text) {
  return createFakeTag({records: [Ndef.textRecord(text)]});
}
