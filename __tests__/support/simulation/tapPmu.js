import {decodeNativeRecords} from '../../../dev/fakes/fakeTap';
import {findDevice} from '../../../src/pmu/deviceRecord';
import {addConsent} from '../../../src/store/pmu/writeThunks';

/** The version on the tag, or null if it holds no device record. */
function readTagVersion(pmu) {
  const device = findDevice(decodeNativeRecords(pmu.readMessage()));
  return device?.reading.reportedDeviceVersion ?? null;
}

async function writeOrKill(phone, change, pmu, options) {
  const writing = phone.writeChange(change, pmu, options);
  if (!options.pausesAt) {
    return writing;
  }
  // The fakes use no timer, so the tap has reached its pause by the next turn.
  await new Promise(setImmediate);
  await phone.restartApp();
  return {failure: {code: 'cancelled'}};
}

/** Makes one tap, and asserts that only a recognised PMU was written. */
async function tapOnce({phone, change, pmu, knownDeviceVersion}, options) {
  const tagVersion = readTagVersion(pmu);
  const writeCount = pmu.getWriteCount();

  const result = await writeOrKill(phone, change, pmu, options);

  if (pmu.getWriteCount() > writeCount) {
    expect(pmu.serial).toBe(change.serial);
    expect([knownDeviceVersion, ...options.consentedDeviceVersions]).toContain(
      tagVersion,
    );
  }
  return result;
}

/**
 * Writes `change` with the step's fault. If that fails and the step
 * `confirmsRetry`, answers the sheet's question with yes and taps again.
 */
export async function tapPmu({phone, change, pmu, getKnownVersion}, step) {
  const tap = options =>
    tapOnce(
      {phone, change, pmu, knownDeviceVersion: getKnownVersion()},
      options,
    );
  const result = await tap({...step.tapFault, consentedDeviceVersions: []});
  return result.failure && step.confirmsRetry
    ? tap({consentedDeviceVersions: addConsent([], result.failure)})
    : result;
}
