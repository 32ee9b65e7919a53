import {NativeModules} from 'react-native';

import {decodeNativeRecords} from '../../../dev/fakes/fakeTap';

export const CORE_NFC_ERRORS = {
  tagConnectionLost: 'NFCError:100',
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  systemBusy: 'NFCError:203',
  zeroLengthMessage: 'NFCError:403',
};

const NDEF_STATUSES = {notSupported: 1, readWrite: 2, readOnly: 3};
const SHEET_DISMISSAL_MS = 1900;

function getNdefStatus(tag) {
  if (!tag.isNdef) {
    return NDEF_STATUSES.notSupported;
  }
  return tag.isWritable ? NDEF_STATUSES.readWrite : NDEF_STATUSES.readOnly;
}

/** Follows RNNfcManager.swift of react-native-nfc-manager. */
export function installNativeNfc({isSupported = true} = {}) {
  const sheets = [];
  let session = null;
  let closedAt = -Infinity;
  let tagInField = null;

  function settleRequest(...callbackArguments) {
    const {callback} = session;
    session.callback = null;
    callback?.(...callbackArguments);
  }

  function closeSheet(error) {
    settleRequest(error);
    session = null;
    closedAt = Date.now();
  }

  function invalidateSession(ending, callback) {
    if (!session) {
      callback('No active session');
      return;
    }
    Object.assign(session.sheet, ending);
    closeSheet(CORE_NFC_ERRORS.userCancel);
    callback();
  }

  function accessTag(callback, operation) {
    if (!session) {
      callback('No ndef available');
    } else if (!tagInField) {
      callback(CORE_NFC_ERRORS.tagConnectionLost);
    } else {
      callback(null, operation(tagInField));
    }
  }

  const module = Object.assign(NativeModules.NfcManager, {
    isSupported: (_, callback) => callback(null, isSupported),
    start: callback =>
      callback(isSupported ? null : 'Not support in this device'),
    requestTechnology: jest.fn((_technologies, {alertMessage}, callback) => {
      if (session) {
        callback('Duplicated registration');
      } else if (Date.now() - closedAt < SHEET_DISMISSAL_MS) {
        callback(CORE_NFC_ERRORS.systemBusy);
      } else {
        session = {callback, sheet: {text: alertMessage, icon: 'scanning'}};
        sheets.push(session.sheet);
      }
    }),
    cancelTechnologyRequest: jest.fn(callback =>
      invalidateSession({icon: 'tick'}, callback),
    ),
    invalidateSessionWithError: (text, callback) =>
      invalidateSession({icon: 'error', text}, callback),
    setAlertMessage(text, callback) {
      if (session) {
        session.sheet.text = text;
      }
      callback(session ? null : 'Not even registered');
    },
    getTag: (_readNdef, callback) =>
      accessTag(callback, ({id}) => ({id, tech: 'mifare'})),
    getNdefMessage: jest.fn(callback => {
      if (tagInField?.readMessage().length === 0) {
        callback(CORE_NFC_ERRORS.zeroLengthMessage);
        return;
      }
      accessTag(callback, tag => ({
        ndefMessage: decodeNativeRecords(tag.readMessage()),
      }));
    }),
    queryNdefStatus: callback =>
      accessTag(callback, tag => ({
        status: getNdefStatus(tag),
        capacity: tag.capacityBytes,
      })),
    writeNdefMessage: jest.fn((bytes, _options, callback) =>
      accessTag(callback, tag => tag.writeMessage(bytes)),
    ),
  });

  return {
    module,
    presentTag(tag) {
      tagInField = tag;
      settleRequest(null, 'Ndef');
    },
    removeTag() {
      tagInField = null;
    },
    closeSheet,
    isWaitingForTag: () => Boolean(session?.callback),
    isRequestOpen: () => session !== null,
    getSheets: () => sheets,
  };
}
