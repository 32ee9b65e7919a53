import {nanoid} from '@reduxjs/toolkit';

import {FAILURE_CODES} from '../../constants/failureCodes';
import {FIRST_VERSION} from '../../pmu/versions';
import {omitNullValues} from '../../utils/omitNullValues';
import {buildCreateCustomerItem} from '../customers/customerThunks';
import {deleteSetupDraft, putSetupDraft} from '../drafts/setupDraftRows';
import {enqueueOutboxItems} from '../outbox/outboxItems';
import {selectCustomerById} from '../records/recordSelectors';
import {selectActiveSiteBySerial} from '../sites/siteSelectors';

/**
 * A new site.
 *
 * @param {object} setup
 * @param {object} setup.draft The wizard's state, with its `device`.
 * @param {string} [setup.customerId] An existing customer, or else
 * @param {object} [setup.newCustomer] the fields of one to create.
 * @param {object} setup.site `{name, address, lat, lng}`.
 * @param {object} setup.settings
 * @returns {import('./writeThunks').SettingsChange}
 */
export function createSetupChange(setup) {
  const {draft, newCustomer, site, settings} = setup;
  const {serial, reading: scannedReading} = draft.device;
  const siteId = nanoid();
  const customerId = newCustomer ? nanoid() : setup.customerId;

  function findFailure(state) {
    const activeSite = selectActiveSiteBySerial(state, serial);
    if (activeSite) {
      return {code: FAILURE_CODES.serialInUse, siteId: activeSite.id};
    }
    const customer = newCustomer ?? selectCustomerById(state, customerId);
    return !customer || customer.deletedAt
      ? {code: FAILURE_CODES.customerDeleted}
      : null;
  }

  function buildSavedRows(state, confirmedReading) {
    const confirmedDeviceVersion = confirmedReading?.reportedDeviceVersion;
    const payload = omitNullValues({
      siteId,
      customerId,
      name: site.name,
      address: site.address,
      lat: site.lat,
      lng: site.lng,
      pmuSerial: serial,
      reading: confirmedReading ?? scannedReading,
      version: confirmedDeviceVersion ?? FIRST_VERSION,
      settings,
      confirmedDeviceVersion,
    });
    const customerItems = newCustomer
      ? [buildCreateCustomerItem(customerId, newCustomer)]
      : [];
    return [
      ...enqueueOutboxItems(state, [
        ...customerItems,
        {kind: 'createSite', payload},
      ]),
      deleteSetupDraft(serial),
    ];
  }

  return {
    siteId,
    serial,
    settings,
    version: FIRST_VERSION,
    findFailure,
    getExpectedDeviceVersion: () => scannedReading?.reportedDeviceVersion ?? 0,
    buildDraftRows: () => [putSetupDraft(draft)],
    buildSavedRows,
  };
}
