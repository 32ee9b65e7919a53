import suggestNextName from '../../utils/suggestNextName';
import {
  EMPTY_CONFIGURATION_VALUES,
  toConfigurationValues,
} from '../../validation/configurationValues';
import {EMPTY_SITE_VALUES, toSiteValues} from '../../validation/siteSchema';
import {selectCustomerSites} from '../customers/customerSelectors';
import {commitRows} from '../persistence/commitRows';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../records/recordSelectors';
import {selectActiveSiteBySerial} from '../sites/siteSelectors';
import {selectSetupDraft} from './draftSelectors';
import {deleteSetupDraft, putSetupDraft} from './setupDraftRows';

const EMPTY_VALUES = {
  siteValues: EMPTY_SITE_VALUES,
  configurationValues: EMPTY_CONFIGURATION_VALUES,
};

/** What New setup opens on: the PMU's stored values, with its latest reading. */
export function buildInitialDraft(state, {serial, reading}) {
  const storedDraft = selectSetupDraft(state, serial);
  const {siteValues, configurationValues} = storedDraft ?? EMPTY_VALUES;
  return {
    device: {serial, reading: reading ?? storedDraft?.device.reading ?? null},
    siteValues,
    configurationValues,
  };
}

/** A copy of the site `sourceSiteId` for `device`, under the next unused name. */
export function buildRepeatDraft(state, device, sourceSiteId) {
  const sourceSite = selectSiteById(state, sourceSiteId);
  const usedNames = selectCustomerSites(state, sourceSite.customerId)
    .filter(site => site.status === 'active')
    .map(site => site.name);
  return {
    device,
    siteValues: {
      ...toSiteValues(sourceSite),
      name: suggestNextName(sourceSite.name, usedNames),
    },
    configurationValues: toConfigurationValues(
      selectSiteConfiguration(state, sourceSiteId),
    ),
  };
}

/** Stores `draft`, or deletes it if it has no values to resume. */
export function autosaveSetupDraft(draft) {
  const {device, ...values} = draft;
  const isEmpty = JSON.stringify(values) === JSON.stringify(EMPTY_VALUES);
  return commitRows(state => {
    // A field that changes during the save must not recreate the saved draft.
    if (selectActiveSiteBySerial(state, device.serial)) {
      return [];
    }
    return [isEmpty ? deleteSetupDraft(device.serial) : putSetupDraft(draft)];
  });
}
