import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import {DEFAULT_CAPACITY_BYTES} from './fakeTags';
import {parsePmuCommand} from './pmuCommand';

export const PMU_WRITE_FAULTS = Object.freeze({
  /** The tag stays empty until the next write. */
  leftBlank: 'leftBlank',
  /** The firmware never reads the command, which stays on the tag. */
  holdsCommand: 'holdsCommand',
  /** The firmware applies the command after the app has stopped polling. */
  appliesLate: 'appliesLate',
  /** The firmware discards the command and restores its record. */
  neverApplies: 'neverApplies',
});

const LATE_PROCESSING_MS = 5000;

const DEFAULT_STATE = {
  serial: 'PMU-7F21A9',
  model: 'P200',
  firmware: '2.4.1',
  status: 'ok',
  deviceVersion: 0,
  settings: null,
  capacityBytes: DEFAULT_CAPACITY_BYTES,
  isWritable: true,
  processingMs: 0,
  writeCount: 0,
  nextWriteFault: null,
  unprocessedWrite: null,
};

function createHardwareId(serial) {
  const serialBytes = Ndef.util.stringToBytes(serial.slice(-6));
  return `04${Ndef.util.bytesToHexString(serialBytes)}`.toUpperCase();
}

/**
 * A simulated PMU: an NDEF tag, and firmware that processes what is written to
 * it. Its state is plain data, so `createFakePmu(pmu.toJSON())` makes a copy.
 */
export function createFakePmu(initialState) {
  const state = {...DEFAULT_STATE, ...initialState};

  function getProcessingMs(fault) {
    switch (fault) {
      case PMU_WRITE_FAULTS.leftBlank:
      case PMU_WRITE_FAULTS.holdsCommand:
        return Infinity;
      case PMU_WRITE_FAULTS.appliesLate:
        return LATE_PROCESSING_MS;
      default:
        return state.processingMs;
    }
  }

  // The firmware runs on access, because a timer could not be serialised.
  function getCurrentState() {
    const write = state.unprocessedWrite;
    if (write && Date.now() - write.writtenAt >= getProcessingMs(write.fault)) {
      state.unprocessedWrite = null;
      if (write.fault !== PMU_WRITE_FAULTS.neverApplies) {
        Object.assign(state, parsePmuCommand(write.messageBytes));
      }
    }
    return state;
  }

  function encodeDeviceRecord() {
    const text = JSON.stringify({
      serial: state.serial,
      model: state.model,
      fw: state.firmware,
      cfgVersion: state.deviceVersion,
      status: state.status,
    });
    return Ndef.encodeMessage([Ndef.textRecord(text)]);
  }

  function readMessage() {
    const write = getCurrentState().unprocessedWrite;
    if (!write) {
      return encodeDeviceRecord();
    }
    const isBlank =
      write.fault === PMU_WRITE_FAULTS.leftBlank ||
      Date.now() - write.writtenAt < state.processingMs / 2;
    return isBlank ? [] : write.messageBytes;
  }

  function writeMessage(messageBytes) {
    // An interrupted write leaves an empty message, which the firmware ignores.
    const fault =
      messageBytes.length === 0
        ? PMU_WRITE_FAULTS.leftBlank
        : state.nextWriteFault;
    Object.assign(getCurrentState(), {
      unprocessedWrite: {messageBytes, fault, writtenAt: Date.now()},
      nextWriteFault: null,
      writeCount: state.writeCount + 1,
    });
  }

  return {
    id: state.id ?? createHardwareId(state.serial),
    isNdef: true,
    isWritable: state.isWritable,
    capacityBytes: state.capacityBytes,
    readMessage,
    writeMessage,

    serial: state.serial,
    getDeviceVersion: () => getCurrentState().deviceVersion,
    getSettings: () => getCurrentState().settings,
    getWriteCount: () => state.writeCount,
    setStatus(status) {
      state.status = status;
    },
    failNextWrite(fault) {
      state.nextWriteFault = fault;
    },
    resetToFactory() {
      state.deviceVersion = 0;
      state.settings = null;
      state.unprocessedWrite = null;
    },
    toJSON: () => ({...getCurrentState()}),
  };
}
