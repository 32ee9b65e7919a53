import NfcManager, {
  NdefStatus,
  NfcError as LibraryErrors,
} from 'react-native-nfc-manager';

import NfcError, {NFC_ERROR_CODES} from '../../pmu/NfcError';

// `getTag` cannot serve here: it is cached on Android and hides errors on iOS.
async function readRecords() {
  try {
    const {ndefMessage} = await NfcManager.ndefHandler.getNdefMessage();
    return ndefMessage;
  } catch (error) {
    if (error instanceof LibraryErrors.ZeroLengthMessage) {
      return [];
    }
    throw error;
  }
}

async function getStatus() {
  const {status, capacity} = await NfcManager.ndefHandler.getNdefStatus();
  // On Android the library turns a failed query into this status.
  if (status === NdefStatus.NotSupported) {
    throw new NfcError(NFC_ERROR_CODES.tagLost);
  }
  return {isWritable: status === NdefStatus.ReadWrite, capacityBytes: capacity};
}

function writeMessage(bytes) {
  return NfcManager.ndefHandler.writeNdefMessage(bytes, {
    reconnectAfterWrite: true,
  });
}

/** The connected tag. Each operation runs through the session's `callReader`. */
export function createNdefTag(id, callReader) {
  return {
    id,
    readRecords: () => callReader(readRecords),
    getStatus: () => callReader(getStatus),
    writeMessage: bytes => callReader(() => writeMessage(bytes)),
    // A prompt that cannot be shown must not interrupt a write.
    setPrompt: text =>
      callReader(() => NfcManager.setAlertMessage(text)).catch(() => {}),
  };
}
