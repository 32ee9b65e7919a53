import {NFC_ERROR_CODES} from '../pmu/NfcError';
import {PMU_ERROR_CODES} from '../pmu/PmuError';

/** Every way in which reading a PMU or saving its settings can fail. */
export const FAILURE_CODES = Object.freeze({
  ...NFC_ERROR_CODES,
  ...PMU_ERROR_CODES,
  /** A teammate has already applied the waiting settings. */
  alreadyApplied: 'alreadyApplied',
  /** The site's configuration or PMU changed after the form was opened. */
  conflict: 'conflict',
  /** The setup's customer was deleted after it was chosen. */
  customerDeleted: 'customerDeleted',
  /** The first download has not finished, so no serial counts as unknown. */
  downloadIncomplete: 'downloadIncomplete',
  /** The serial is on the active site `siteId`. */
  serialInUse: 'serialInUse',
  siteDecommissioned: 'siteDecommissioned',
  /** A pull explained the PMU's version; the next tap can write. */
  siteRefreshed: 'siteRefreshed',
  storageFailed: 'storageFailed',
  /** A queued change hides a newer configuration until the server refuses it. */
  syncRequired: 'syncRequired',
});
