// The version arithmetic. docs/protocol.md has a worked example of each number.

export const MAX_DEVICE_VERSION = 2 ** 31 - 1;
export const FIRST_VERSION = 1;

/** The device version that a site's PMU should report before a write. */
export function getExpectedDeviceVersion(confirmedConfiguration) {
  return confirmedConfiguration?.deviceVersion ?? 0;
}

/**
 * The number to send. It exceeds every number that the PMU may already hold,
 * so reading it back proves that the PMU applied this command.
 */
export function chooseDeviceVersion({
  version,
  reportedDeviceVersion,
  maxAttemptedDeviceVersion,
}) {
  return Math.max(
    version,
    reportedDeviceVersion + 1,
    maxAttemptedDeviceVersion + 1,
  );
}

/** Whether the PMU is known to hold `confirmedConfiguration.settings`. */
export function areSettingsConfirmed({
  confirmedConfiguration,
  maxAttemptedDeviceVersion,
}) {
  return (
    confirmedConfiguration !== null &&
    confirmedConfiguration.deviceVersion >= maxAttemptedDeviceVersion
  );
}

/** Whether the configuration `configurationId` has yet to reach the PMU. */
export function isPendingDevice({
  configurationId,
  confirmedConfiguration,
  maxAttemptedDeviceVersion,
}) {
  return (
    !areSettingsConfirmed({
      confirmedConfiguration,
      maxAttemptedDeviceVersion,
    }) || confirmedConfiguration.id !== configurationId
  );
}

/** Whether a reading disproves the site's confirmed configuration. */
export function isReadingMismatched({
  confirmedConfiguration,
  expectedDeviceVersion,
  reportedDeviceVersion,
}) {
  return (
    confirmedConfiguration !== null &&
    confirmedConfiguration.deviceVersion === expectedDeviceVersion &&
    differsFromExpected(reportedDeviceVersion, expectedDeviceVersion)
  );
}

/** A phone expects no version of a PMU on which nothing is confirmed. */
export function differsFromExpected(
  reportedDeviceVersion,
  expectedDeviceVersion,
) {
  return (
    expectedDeviceVersion !== undefined &&
    reportedDeviceVersion !== expectedDeviceVersion
  );
}
