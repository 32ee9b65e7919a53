import {createSelector} from '@reduxjs/toolkit';

import {selectUserId} from '../auth/authSelectors';
import {selectOutboxItems} from '../outbox/outboxSelectors';
import {projectOutbox} from './projectOutbox';

/** What screens show: the server's records with the outbox applied. */
const selectLocalRecords = createSelector(
  [
    state => state.tables.customers,
    state => state.tables.sites,
    state => state.tables.pmus,
    state => state.tables.configurations,
    selectOutboxItems,
    selectUserId,
  ],
  (customers, sites, pmus, configurations, items, userId) =>
    projectOutbox({customers, sites, pmus, configurations}, items, userId),
);

export const selectCustomersById = state => selectLocalRecords(state).customers;

export const selectSitesById = state => selectLocalRecords(state).sites;

export const selectPmusBySerial = state => selectLocalRecords(state).pmus;

export const selectConfigurationsBySiteId = state =>
  selectLocalRecords(state).configurations;

/** Finds a deleted customer too: it has `deletedAt` and only its name. */
export const selectCustomerById = (state, customerId) =>
  selectCustomersById(state)[customerId];

export const selectSiteById = (state, siteId) => selectSitesById(state)[siteId];

export const selectPmuBySerial = (state, serial) =>
  selectPmusBySerial(state)[serial];

export const selectMaxAttemptedDeviceVersion = (state, serial) =>
  selectPmuBySerial(state, serial)?.maxAttemptedDeviceVersion ?? 0;

export const selectSiteConfiguration = (state, siteId) =>
  selectConfigurationsBySiteId(state)[siteId];

export const selectUserById = (state, userId) => state.tables.users[userId];

export const selectTeamMemberCount = state =>
  Object.values(state.tables.users).filter(
    user => user.active && !user.invitePending,
  ).length;
