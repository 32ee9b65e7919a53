import {planOutbox} from '../../../src/store/outbox/outboxOrder';

const NOW = 1000000;

function buildItem(kind, payload, fields) {
  return {
    id: kind,
    kind,
    payload,
    status: 'queued',
    attempts: 0,
    nextAttemptAt: null,
    ...fields,
  };
}

function buildFailedItem(kind, payload, fields) {
  return buildItem(kind, payload, {status: 'failed', ...fields});
}

function findNextKind(items) {
  return planOutbox(items, NOW).nextItem?.kind ?? null;
}

const FAILED_SITE_ITEM = buildFailedItem('createSite', {
  siteId: 'site-1',
  customerId: 'customer-1',
  pmuSerial: 'PMU-1',
});

test('sends the oldest item first', () => {
  const items = [
    buildItem('updateSite', {siteId: 'site-1'}),
    buildItem('updateCustomer', {customerId: 'customer-1'}),
  ];

  expect(findNextKind(items)).toBe('updateSite');
});

test('sends an unrelated item past a failed one', () => {
  const item = buildItem('updateSite', {siteId: 'site-2'});

  expect(findNextKind([FAILED_SITE_ITEM, item])).toBe('updateSite');
});

test.each([
  ['site id', buildItem('updateSite', {siteId: 'site-1'})],
  ['customer id', buildItem('deleteCustomer', {customerId: 'customer-1'})],
  ['serial', buildItem('replacePmu', {siteId: 'site-2', pmuSerial: 'PMU-1'})],
])('holds an item that shares a %s with a failed one', (description, item) => {
  expect(findNextKind([FAILED_SITE_ITEM, item])).toBeNull();
});

test('holds an item behind one that is itself held', () => {
  const items = [
    FAILED_SITE_ITEM,
    buildItem('replacePmu', {siteId: 'site-2', pmuSerial: 'PMU-1'}),
    buildItem('updateSite', {siteId: 'site-2'}),
  ];

  expect(findNextKind(items)).toBeNull();
});

test('holds a setup until the decommissioning that frees its serial is sent', () => {
  const items = [
    buildItem(
      'decommissionSite',
      {siteId: 'site-1'},
      {releasedIds: ['PMU-1'], attempts: 1, nextAttemptAt: NOW + 5000},
    ),
    buildItem('createSite', {siteId: 'site-2', pmuSerial: 'PMU-1'}),
  ];

  expect(findNextKind(items)).toBeNull();
});

test('never holds a write attempt', () => {
  const item = buildItem('recordPmuWriteAttempt', {pmuSerial: 'PMU-1'});

  expect(findNextKind([FAILED_SITE_ITEM, item])).toBe('recordPmuWriteAttempt');
});

test('holds nothing behind a failed reading', () => {
  const items = [
    buildFailedItem('recordReading', {siteId: 'site-1'}),
    buildItem('updateSite', {siteId: 'site-1'}),
  ];

  expect(findNextKind(items)).toBe('updateSite');
});

test('sends the replacement that frees a refused serial', () => {
  const items = [
    {...FAILED_SITE_ITEM, lastError: {code: 'serial_in_use'}},
    buildItem('replacePmu', {siteId: 'site-2', previousPmuSerial: 'PMU-1'}),
  ];

  expect(findNextKind(items)).toBe('replacePmu');
});
