import {createInvite, createMember} from '../server/accounts.mjs';
import * as records from '../server/records.mjs';
import {buildLogin} from '../testLogins.mjs';
import {BUSINESS_SITES} from './businessSites.mjs';
import {DELETED_CUSTOMER_KEY, DEMO_CUSTOMERS} from './customers.mjs';
import {HOME_SITES} from './homeSites.mjs';

const RECENT_VISIT_AGE_MS = 25 * 60 * 1000;

const ADDITIONAL_MEMBERS = {
  ravi: buildLogin('Ravi Patel', 'ravi@northside.example', 'installer'),
  niamh: buildLogin(
    'Niamh Fitzgerald-Adeyemi',
    'niamh.fitzgerald-adeyemi@northside.example',
    'installer',
  ),
};
const INVITED_MEMBER = {email: 'kit@northside.example', role: 'installer'};

/** What each `action` of a demo site's `history` sends. */
const HISTORY_ACTIONS = {
  save: records.saveConfiguration,
  confirm: records.confirmConfiguration,
  read: records.recordReading,
  replacePmu: (user, siteId, {createdAt, ...serials}) =>
    user.postOutboxItem(
      'replacePmu',
      {siteId, ...serials, reading: records.buildReading()},
      createdAt,
    ),
  decommission: (user, siteId, {createdAt, note}) =>
    user.postOutboxItem('decommissionSite', {siteId, note}, createdAt),
  failSync: (user, siteId, {createdAt, note}) =>
    user.postOutboxItem('recordSyncFailure', {siteId, note}, createdAt),
};

/** A time within working hours that varies with `daysAgo`. */
function getVisitTime(daysAgo) {
  if (daysAgo === 0) {
    return Date.now() - RECENT_VISIT_AGE_MS;
  }
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  return date.setHours(8 + (daysAgo % 9), (daysAgo * 37) % 60);
}

async function loadSite(demoSite, {users, customers}) {
  const {customerKey, userKey, daysAgo, history = [], ...fields} = demoSite;
  const customer = customers[customerKey];
  const site = await records.createSite(users[userKey], {
    customerId: customer.id,
    address: customer.address,
    createdAt: getVisitTime(daysAgo),
    ...fields,
  });
  for (const visit of history) {
    await loadVisit(visit, site.id, users);
  }
}

function loadVisit({action, userKey, daysAgo, ...options}, siteId, users) {
  return HISTORY_ACTIONS[action](users[userKey], siteId, {
    ...options,
    createdAt: getVisitTime(daysAgo),
  });
}

/** Fills the company of DEMO_COMPANY, given its signed-in members. */
export async function loadDemoData(server, [sam, jo]) {
  const users = {sam, jo};
  for (const [key, member] of Object.entries(ADDITIONAL_MEMBERS)) {
    users[key] = await createMember(server, sam.companyId, member);
  }
  await createInvite(server, sam.companyId, INVITED_MEMBER);

  const customers = {};
  for (const [key, fields] of Object.entries(DEMO_CUSTOMERS)) {
    customers[key] = await records.createCustomer(sam, fields);
  }
  for (const demoSite of [...HOME_SITES, ...BUSINESS_SITES]) {
    await loadSite(demoSite, {users, customers});
  }
  await sam.postOutboxItem('deleteCustomer', {
    customerId: customers[DELETED_CUSTOMER_KEY].id,
  });
}
