import {findDevice} from './deviceRecord';
import {encodeTextMessage} from './ndefText';
import {NFC_ERROR_CODES} from './NfcError';
import PmuError, {PMU_ERROR_CODES} from './PmuError';
import {pickSettings} from './settings';
import {chooseDeviceVersion} from './versions';

const CONFIRMATION_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 100;

/**
 * Checks the PMU on `tag`, writes the settings and waits for the PMU to report
 * the version that was sent. Resolves with that reading, or rejects with a
 * PmuError.
 *
 * @param {object} tag The tag of an open NFC session.
 * @param {object} write
 * @param {string} write.serial The only PMU that may be written.
 * @param {object} write.settings
 * @param {number} write.version The configuration version being applied.
 * @param {number} write.expectedDeviceVersion
 * @param {Array<number|null>} write.consentedDeviceVersions Other versions that
 *   may be overwritten; null stands for a tag with no device record.
 * @param {number} write.maxAttemptedDeviceVersion
 * @param {string} [write.interruptedTagId] The hardware id that identifies the
 *   PMU if an interrupted write erased its device record.
 * @param {(deviceVersion: number) => Promise<void>} write.onBeforeWrite Must
 *   store the attempt; if it rejects, nothing is written.
 * @param {() => void} write.onWritten
 * @param {(reading: object) => Promise<void>} write.onConfirmed Must store the
 *   change; if it rejects, the write is unconfirmed.
 */
export async function writeConfiguration(tag, write) {
  const reading = await identifyPmu(tag, write);
  checkDeviceVersion(reading, write);

  const deviceVersion = chooseDeviceVersion({
    version: write.version,
    reportedDeviceVersion: reading?.reportedDeviceVersion ?? 0,
    maxAttemptedDeviceVersion: write.maxAttemptedDeviceVersion,
  });
  const message = encodeCommand(deviceVersion, write.settings);
  await checkTagAccepts(tag, message);

  await write.onBeforeWrite(deviceVersion);
  try {
    await tag.writeMessage(message);
    write.onWritten();
    const confirmedReading = await pollForConfirmation(
      tag,
      write.serial,
      deviceVersion,
    );
    await write.onConfirmed(confirmedReading);
    return confirmedReading;
  } catch (cause) {
    throw new PmuError(
      PMU_ERROR_CODES.unconfirmed,
      {attemptedDeviceVersion: deviceVersion},
      {cause},
    );
  }
}

/** Throws unless `device` is the PMU with `expectedSerial`. */
export function checkSerial(device, expectedSerial) {
  if (!device) {
    throw new PmuError(PMU_ERROR_CODES.unsupportedTag);
  }
  if (device.serial !== expectedSerial) {
    throw new PmuError(PMU_ERROR_CODES.wrongPmu, {
      expectedSerial,
      reportedSerial: device.serial,
    });
  }
}

/** Returns the PMU's reading, or null if only its hardware id identifies it. */
async function identifyPmu(tag, {serial, interruptedTagId}) {
  const device = findDevice(await tag.readRecords());
  if (!device && interruptedTagId && tag.id === interruptedTagId) {
    return null;
  }
  checkSerial(device, serial);
  return device.reading;
}

function checkDeviceVersion(reading, write) {
  const {expectedDeviceVersion, consentedDeviceVersions} = write;
  const reportedDeviceVersion = reading?.reportedDeviceVersion ?? null;
  if (
    reportedDeviceVersion !== expectedDeviceVersion &&
    !consentedDeviceVersions.includes(reportedDeviceVersion)
  ) {
    throw new PmuError(PMU_ERROR_CODES.unexpectedVersion, {
      expectedDeviceVersion,
      reportedDeviceVersion,
      reading,
    });
  }
}

function encodeCommand(version, settings) {
  const command = {cmd: 'setConfig', version, ...pickSettings(settings)};
  return encodeTextMessage(JSON.stringify(command));
}

async function checkTagAccepts(tag, message) {
  const {isWritable, capacityBytes} = await tag.getStatus();
  if (!isWritable) {
    throw new PmuError(PMU_ERROR_CODES.tagReadOnly);
  }
  if (message.length > capacityBytes) {
    throw new PmuError(PMU_ERROR_CODES.tagTooSmall);
  }
}

async function pollForConfirmation(tag, serial, deviceVersion) {
  const deadline = Date.now() + CONFIRMATION_TIMEOUT_MS;
  while (Date.now() <= deadline) {
    const device = findDevice(await tag.readRecords().catch(ignoreRadioError));
    if (
      device?.serial === serial &&
      device.reading.reportedDeviceVersion === deviceVersion
    ) {
      return device.reading;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(
    `PMU ${serial} did not report device version ${deviceVersion} within ${CONFIRMATION_TIMEOUT_MS} ms`,
  );
}

// A tag can refuse a read while its firmware replaces the record.
function ignoreRadioError(error) {
  if (error.code !== NFC_ERROR_CODES.tagLost) {
    throw error;
  }
  return [];
}
