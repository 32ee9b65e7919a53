import formatSetupRecord from '../../utils/formatSetupRecord';
import {selectCompany} from '../auth/authSelectors';
import {selectHistoryEntries} from '../history/historySelectors';
import {loadHistory} from '../history/historyThunks';
import {
  selectSiteById,
  selectSiteConfiguration,
} from '../records/recordSelectors';
import {selectUserName} from '../users/userSelectors';
import {selectReportedPmu} from './siteDetailSelectors';
import {selectCustomerName} from './siteSummary';
import {
  selectConfirmedSettings,
  selectIsPendingDevice,
} from './syncStateSelectors';

/** Opens the share sheet with an active site's setup record. */
export function shareSetupRecord(siteId) {
  return async (dispatch, getState, {services}) => {
    await dispatch(loadHistory(siteId));
    const record = selectSetupRecord(getState(), siteId);
    await services.sharing.shareText(formatSetupRecord(record));
  };
}

function selectSetupRecord(state, siteId) {
  const site = selectSiteById(state, siteId);
  return {
    site,
    pmu: selectReportedPmu(state, site),
    companyName: selectCompany(state).name,
    customerName: selectCustomerName(state, site.customerId),
    confirmed: selectConfirmedVersion(state, site),
    waiting: selectWaitingVersion(state, site),
  };
}

function selectConfirmedVersion(state, site) {
  const settings = selectConfirmedSettings(state, site.id);
  if (!settings) {
    return null;
  }
  const {id, deviceVersion} = site.confirmedConfiguration;
  const entries = selectHistoryEntries(state, site.id);
  const savedEntry = entries.find(entry => entry.id === id);
  if (!savedEntry) {
    // An acknowledgement can bring a configuration before a pull brings its history.
    return selectIsPendingDevice(state, site.id)
      ? null
      : selectCurrentVersion(state, site.id);
  }
  const appliedEntry = entries.find(
    entry =>
      entry === savedEntry ||
      (entry.type === 'configApplied' && entry.deviceVersion === deviceVersion),
  );
  return {
    settings,
    version: savedEntry.version,
    userName: selectUserName(state, appliedEntry.userId),
    at: appliedEntry.at,
  };
}

function selectWaitingVersion(state, site) {
  return selectIsPendingDevice(state, site.id)
    ? selectCurrentVersion(state, site.id)
    : null;
}

function selectCurrentVersion(state, siteId) {
  const configuration = selectSiteConfiguration(state, siteId);
  return {
    settings: configuration,
    version: configuration.version,
    userName: selectUserName(state, configuration.updatedBy),
    at: configuration.createdAt,
  };
}
