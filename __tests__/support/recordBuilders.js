const CREATED_AT = '2026-11-12T15:30:00.000000Z';

export const COMPANY = {
  id: 'company-1',
  name: 'Northside Electrical',
  createdAt: CREATED_AT,
};

export function buildUser(fields) {
  return {
    authId: `auth-${fields.id}`,
    companyId: COMPANY.id,
    role: 'installer',
    active: true,
    invitePending: false,
    ...fields,
  };
}

export const LEAD = buildUser({
  id: 'user-lead',
  name: 'Sam Okafor',
  email: 'sam@northside.example',
  role: 'lead',
});

export const INSTALLER = buildUser({
  id: 'user-installer',
  name: 'Jo Berg',
  email: 'jo@northside.example',
});

export function buildSettings(fields) {
  return {
    maxLoadAmps: 32,
    gridLimitKw: 7.2,
    tariffMode: 'flat',
    backupReservePct: 20,
    ...fields,
  };
}

export function buildReading(fields) {
  return {
    model: 'P200',
    firmware: '2.4.1',
    status: 'ok',
    reportedDeviceVersion: 3,
    ...fields,
  };
}

/** A createCustomer item. */
export function buildCustomerItem(payload) {
  return {
    kind: 'createCustomer',
    createdAt: CREATED_AT,
    payload: {
      customerId: 'customer-1',
      name: 'Priya Raman',
      address: '14 Alder Lane, Bristol',
      ...payload,
    },
  };
}

/**
 * A createSite item for a Synced site at version 3. With `reading` and
 * `confirmedDeviceVersion` undefined, it is never read and Pending device.
 */
export function buildSiteItem(payload) {
  return {
    kind: 'createSite',
    createdAt: CREATED_AT,
    payload: {
      siteId: 'site-1',
      customerId: 'customer-1',
      name: 'Alder Lane garage',
      address: '14 Alder Lane, Bristol',
      pmuSerial: 'PMU-7F21A9',
      reading: buildReading(),
      version: 3,
      settings: buildSettings(),
      confirmedDeviceVersion: 3,
      ...payload,
    },
  };
}
