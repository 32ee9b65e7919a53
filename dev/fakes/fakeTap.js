import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import NfcError, {NFC_ERROR_CODES} from '../../src/pmu/NfcError';

/** The steps at which a tag can leave the field. */
export const TAG_LOSS_STEPS = Object.freeze({
  /** The first read rejects. */
  read: 'read',
  /** The write rejects and the tag is unchanged. */
  beforeWrite: 'beforeWrite',
  /** The write rejects and the tag is left blank. */
  duringWrite: 'duringWrite',
  /** The write rejects although the message was stored. */
  reconnect: 'reconnect',
  /** The write resolves and later reads reject. */
  afterWrite: 'afterWrite',
});

/** Native modules report a record's type as bytes; the decoder gives a string. */
export function decodeNativeRecords(messageBytes) {
  return Ndef.decodeMessage(messageBytes).map(({tnf, type, payload}) => ({
    tnf,
    type: Ndef.util.stringToBytes(type),
    payload,
  }));
}

/** The radio link to `tag` during one tap. */
export function createFakeTap(tag, {leavesAt, pausesAt} = {}) {
  let disconnectionCode = null;
  let hasWritten = false;
  let hasPaused = false;
  let endPause = null;

  async function pauseAt(step) {
    if (step === pausesAt && !hasPaused) {
      hasPaused = true;
      await new Promise(resolve => {
        endPause = resolve;
      });
    }
  }

  function assertConnected() {
    if (disconnectionCode) {
      throw new NfcError(disconnectionCode);
    }
  }

  function enterStep(step) {
    if (step === leavesAt) {
      disconnectionCode = NFC_ERROR_CODES.tagLost;
    }
    assertConnected();
  }

  async function readRecords() {
    await pauseAt(hasWritten ? 'confirm' : 'read');
    enterStep(hasWritten ? TAG_LOSS_STEPS.afterWrite : TAG_LOSS_STEPS.read);
    return decodeNativeRecords(tag.readMessage());
  }

  async function getStatus() {
    assertConnected();
    return {isWritable: tag.isWritable, capacityBytes: tag.capacityBytes};
  }

  async function writeMessage(bytes) {
    await pauseAt('write');
    enterStep(TAG_LOSS_STEPS.beforeWrite);
    // Android reports a refused write as an I/O error, like a lost tag.
    if (!tag.isWritable || bytes.length > tag.capacityBytes) {
      throw new NfcError(NFC_ERROR_CODES.tagLost);
    }
    // An NDEF write zeroes the message length first and restores it last.
    tag.writeMessage(leavesAt === TAG_LOSS_STEPS.duringWrite ? [] : bytes);
    hasWritten = true;
    enterStep(TAG_LOSS_STEPS.duringWrite);
    enterStep(TAG_LOSS_STEPS.reconnect);
  }

  return {
    connect() {
      if (!tag.isNdef) {
        throw new NfcError(NFC_ERROR_CODES.notNdef);
      }
      return {id: tag.id, readRecords, getStatus, writeMessage};
    },
    disconnect(code) {
      disconnectionCode = code;
      endPause?.();
    },
    resume() {
      hasPaused = true;
      endPause?.();
    },
  };
}
