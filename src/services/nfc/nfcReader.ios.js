import {Linking} from 'react-native';
import NfcManager, {NdefStatus} from 'react-native-nfc-manager';

import NfcError, {NFC_ERROR_CODES} from '../../pmu/NfcError';
import {delay} from '../timing';

// Core NFC reports "system busy" while the previous sheet is still closing.
const SHEET_DISMISSAL_MS = 2000;

export function createNfcReader() {
  return {
    // `registerTagEvent` would open a second sheet, which blocks the request.
    async acquire() {},

    release: () => delay(SHEET_DISMISSAL_MS),

    // A request for NDEF resolves for any tag.
    async assertNdefConnection() {
      const {status} = await NfcManager.ndefHandler.getNdefStatus();
      if (status === NdefStatus.NotSupported) {
        throw new NfcError(NFC_ERROR_CODES.notNdef);
      }
    },

    showError: text => NfcManager.invalidateSessionWithErrorIOS(text),

    // iOS has no NFC settings page.
    openSettings: () => Linking.openSettings(),
  };
}
