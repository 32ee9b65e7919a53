import {DeviceEventEmitter, NativeModules} from 'react-native';

import {decodeNativeRecords} from '../../../dev/fakes/fakeTap';

const TAG_LOST_ERROR = 'android.nfc.TagLostException: Tag was lost.';

/** Follows NfcManager.java of react-native-nfc-manager. */
export function installNativeNfc({isSupported = true} = {}) {
  let isEnabled = true;
  let isStarted = false;
  let registration = null;
  let request = null;
  let tagInField = null;

  function settleRequest(...callbackArguments) {
    const {callback} = request;
    request.callback = null;
    callback?.(...callbackArguments);
  }

  function accessTag(callback, operation) {
    if (!request) {
      callback('no tech request available');
    } else if (!tagInField) {
      callback(TAG_LOST_ERROR);
    } else {
      callback(null, operation(tagInField));
    }
  }

  const module = Object.assign(NativeModules.NfcManager, {
    isSupported: (_, callback) => callback(null, isSupported),
    isEnabled: callback => callback(null, isEnabled),
    start(callback) {
      isStarted = isSupported;
      callback(isSupported ? null : 'no nfc support');
    },
    goToNfcSetting: jest.fn(callback => callback(null, true)),
    hasTagEventRegistration: jest.fn(callback =>
      callback(null, registration !== null),
    ),
    registerTagEvent(options, callback) {
      registration = options;
      callback();
    },
    unregisterTagEvent(callback) {
      registration = null;
      callback();
    },
    requestTechnology: jest.fn((_technologies, _options, callback) => {
      if (request) {
        callback('You can only issue one request at a time');
      } else {
        request = {callback};
      }
    }),
    cancelTechnologyRequest: jest.fn(callback => {
      if (request) {
        settleRequest('cancelled');
        request = null;
      }
      callback();
    }),
    getTag: (_readNdef, callback) => callback(null, request.cachedTag),
    getNdefMessage: jest.fn(callback =>
      accessTag(callback, tag => ({
        ndefMessage: decodeNativeRecords(tag.readMessage()),
      })),
    ),
    queryNdefStatus: callback =>
      accessTag(callback, tag => ({
        isWritable: tag.isWritable,
        maxSize: tag.capacityBytes,
      })),
    writeNdefMessage: jest.fn((bytes, _options, callback) =>
      accessTag(callback, tag => tag.writeMessage(bytes)),
    ),
  });

  return {
    module,
    presentTag(tag, {canConnect = tag.isNdef} = {}) {
      tagInField = tag;
      request.cachedTag = {
        id: tag.id,
        techTypes: [`android.nfc.tech.${tag.isNdef ? 'Ndef' : 'NfcA'}`],
        ndefMessage: decodeNativeRecords(tag.readMessage()),
      };
      settleRequest(null, canConnect ? 'Ndef' : null);
    },
    removeTag() {
      tagInField = null;
    },
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
      const states = isEnabled ? ['turning_on', 'on'] : ['turning_off', 'off'];
      if (isStarted) {
        states.forEach(state =>
          DeviceEventEmitter.emit('NfcManagerStateChanged', {state}),
        );
      }
    },
    isWaitingForTag: () => Boolean(registration && request?.callback),
    isRequestOpen: () => request !== null,
    getRegistration: () => registration,
  };
}
