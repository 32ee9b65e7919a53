import NfcManager, {NfcAdapter} from 'react-native-nfc-manager';

import NfcError, {NFC_ERROR_CODES} from '../../pmu/NfcError';

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_NFC_F +
    NfcAdapter.FLAG_READER_NFC_V,
};

// Outside reader mode, Android opens its own viewer for a tag in the field, and
// the phone is still on the PMU when a session ends.
const READER_MODE_RELEASE_DELAY_MS = 5000;

export function createNfcReader() {
  let releaseTimer;

  return {
    // Without reader mode a tap pauses the activity, and a request made within
    // 1 s of a cancellation never settles.
    async acquire() {
      clearTimeout(releaseTimer);
      await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
    },

    async release() {
      releaseTimer = setTimeout(
        () => NfcManager.unregisterTagEvent(),
        READER_MODE_RELEASE_DELAY_MS,
      );
    },

    // `technology` is null for a tag without NDEF and for a failed connection.
    async assertNdefConnection(technology, {techTypes}) {
      if (!technology) {
        throw new NfcError(
          techTypes.includes('android.nfc.tech.Ndef')
            ? NFC_ERROR_CODES.tagLost
            : NFC_ERROR_CODES.notNdef,
        );
      }
    },

    // Android has no system sheet.
    async showError() {},

    openSettings: () => NfcManager.goToNfcSetting(),
  };
}
