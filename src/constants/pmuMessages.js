import {getSyncErrorMessage} from './syncErrorMessages';

export const NFC_PROMPTS = Object.freeze({
  waiting: 'Hold phone near the PMU',
  writing: 'Keep holding. Writing the settings…',
  confirming: 'Keep holding. Waiting for the PMU to confirm…',
  confirmed: 'The PMU confirmed the settings',
  read: 'PMU read',
});

const UNSUPPORTED_TAG = {
  title: 'Not a supported PMU',
  body: "This tag has no PMU details. Hold the phone on the unit's NFC mark, away from cards and other tags.",
};

/** The general message of each failure code, as Help lists them. */
export const PMU_MESSAGES = Object.freeze({
  busy: {
    title: 'NFC is busy',
    body: 'Wait a few seconds, then try again.',
  },
  cancelled: {
    title: 'Scan cancelled',
    body: 'Nothing was read or changed.',
  },
  disabled: {
    title: 'Turn on NFC',
    body: "Amptap needs NFC to talk to a PMU. Turn it on in your phone's settings.",
  },
  unsupported: {
    title: "This phone can't read PMUs",
    body: 'It has no NFC. You can save settings without the device, and a teammate can apply them.',
  },
  tagLost: {
    title: 'Lost contact with the PMU',
    body: 'Nothing was changed. Lift the phone away, try again, and keep it still on the NFC mark.',
  },
  timeout: {
    title: 'No PMU found',
    body: 'Try again, and move the phone slowly across the NFC mark.',
  },
  notNdef: UNSUPPORTED_TAG,
  unsupportedTag: UNSUPPORTED_TAG,
  wrongPmu: {
    title: 'Wrong PMU',
    body: "Nothing was changed. Check the serial on the unit's label.",
  },
  unexpectedVersion: {
    title: 'The PMU has other settings',
    body: 'Nothing was written. Overwriting replaces whatever the PMU holds now.',
  },
  unconfirmed: {
    title: 'The PMU did not confirm',
    body: 'It may have the old settings or the new ones. Your settings are kept: lift the phone away, then write again.',
  },
  tagReadOnly: {
    title: 'This PMU is locked',
    body: 'Its tag is read-only, so nothing was written. Ask the supplier to unlock it.',
  },
  tagTooSmall: {
    title: "The settings don't fit on this PMU",
    body: "Its tag is too small, so nothing was written. Ask the PMU's supplier.",
  },
  alreadyApplied: {
    title: 'Already applied',
    body: 'These settings have reached the PMU in the meantime. Nothing more to do.',
  },
  conflict: {
    title: 'Site changed by another installer',
    body: 'Nothing was written. Review the latest settings first.',
  },
  customerDeleted: {
    title: 'The customer was deleted',
    body: 'Nothing was written. Choose another customer for this site.',
  },
  downloadIncomplete: {
    title: 'Still downloading your sites',
    body: "Amptap can't tell yet whether this PMU is new. Try again when the download has finished.",
  },
  serialInUse: {
    title: 'This PMU is already on a site',
    body: 'Nothing was written. Open that site to change its settings.',
  },
  siteDecommissioned: {
    title: 'The site was decommissioned',
    body: "Nothing was written. A past site can't be changed.",
  },
  siteRefreshed: {
    title: 'Site brought up to date',
    body: 'This phone had an older record of the PMU. Nothing was written yet: tap again to apply.',
  },
  syncRequired: {
    title: 'Sync this site first',
    body: 'Another installer changed it while your earlier change was waiting. Nothing was written. Check your connection and try again.',
  },
  storageFailed: getSyncErrorMessage('storageFailed'),
});

/** Returns `{title, body}` for `failure`, naming its serials or versions. */
export function getFailureMessage(failure) {
  const {title, body} = PMU_MESSAGES[failure.code];
  const details = describeDetails(failure);
  return {title, body: details ? `${details}\n${body}` : body};
}

function describeDetails(failure) {
  switch (failure.code) {
    case 'wrongPmu':
      return `This is ${failure.reportedSerial}, not ${failure.expectedSerial}.`;
    case 'unexpectedVersion':
      return describeVersions(failure);
    default:
      return null;
  }
}

function describeVersions(failure) {
  const {expectedDeviceVersion, reportedDeviceVersion, isOwnAttempt} = failure;
  if (reportedDeviceVersion === null) {
    return 'Your last write was interrupted, and the PMU no longer reports a version.';
  }
  const origin = isOwnAttempt ? ' from your unconfirmed write' : '';
  return `It reports version ${reportedDeviceVersion}${origin}; this phone expected version ${expectedDeviceVersion}.`;
}
