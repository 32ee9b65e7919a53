const SERVER_PROBLEM = {
  title: 'The server had a problem',
  body: 'Nothing is lost. Try again in a moment.',
};

const DETAILS_REFUSED = {
  title: 'Some details were not accepted',
  body: 'Check the details and save them again.',
};

const MESSAGES_BY_CODE = {
  unreachable: {
    title: "Can't reach the server",
    body: 'Nothing is lost. Check your connection and try again.',
  },
  rate_limited: {
    title: 'The server is busy',
    body: 'Nothing is lost. Try again in a few minutes.',
  },
  storageFailed: {
    title: "Couldn't save on this phone",
    body: 'Free up some storage space and try again.',
  },
  unexpected: {
    title: 'Something went wrong',
    body: 'Try again. If it keeps happening, restart Amptap.',
  },
  version_conflict: {
    title: 'Site changed by another installer',
    body: 'Check the site, then make your change again if it is still needed.',
  },
  serial_in_use: {
    title: 'This PMU is already on another site',
    body: 'Correct the serial, or decommission the other site and retry.',
  },
  customer_has_active_sites: {
    title: 'Reassign or decommission sites first',
    body: 'This customer still has an active site.',
  },
  customer_deleted: {
    title: 'The customer was deleted',
    body: 'Another installer deleted this customer first.',
  },
  site_decommissioned: {
    title: 'The site was decommissioned',
    body: "A past site can't be changed. Discard this change.",
  },
  id_in_use: {
    title: 'This record already exists',
    body: 'Discard this change and enter it again.',
  },
  not_found: {
    title: "The site or customer wasn't found",
    body: 'Check the details, or discard this change.',
  },
  forbidden: {
    title: "Your account can't make this change",
    body: 'Ask your lead installer.',
  },
  invalid_request: DETAILS_REFUSED,
  payload_too_large: DETAILS_REFUSED,
  validation_failed: DETAILS_REFUSED,
};

/** Returns `{title, body}` for an ApiError or StorageError code, or 'unexpected'. */
export function getSyncErrorMessage(code) {
  return MESSAGES_BY_CODE[code] ?? SERVER_PROBLEM;
}
