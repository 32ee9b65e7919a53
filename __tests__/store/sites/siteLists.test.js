import {
  selectMatchingSites,
  selectSitesWithSimilarSerial,
} from '../../../src/store/sites/siteSearch';
import {
  selectAllSites,
  selectAttentionSites,
} from '../../../src/store/sites/siteSelectors';
import {
  buildCustomerItem,
  buildReading,
  buildSiteItem,
} from '../../support/recordBuilders';
import {startStore} from '../../support/startStore';

const ITEMS = [
  buildCustomerItem({name: "O'Neil & Sons"}),
  buildCustomerItem({customerId: 'customer-2', name: 'Tomás Ortega'}),
  buildSiteItem({name: 'Zinc works', customerId: 'customer-2'}),
  buildSiteItem({
    siteId: 'site-2',
    name: 'Flat 10',
    pmuSerial: 'PMU-22AA22',
    confirmedDeviceVersion: undefined,
  }),
  buildSiteItem({siteId: 'site-3', name: 'Flat 2', pmuSerial: 'PMU-10BB10'}),
  buildSiteItem({
    siteId: 'site-4',
    name: 'éclair shop',
    pmuSerial: 'PMU-33CC33',
    reading: buildReading({status: 'fault'}),
  }),
];

const listNames = sites => sites.map(site => site.name);

test('sorts sites by name, ignoring case and accents, numbers by value', async () => {
  const {phone} = await startStore({items: ITEMS});

  expect(listNames(phone.select(selectAllSites))).toEqual([
    'éclair shop',
    'Flat 2',
    'Flat 10',
    'Zinc works',
  ]);
});

test.each([
  ['tomas', ['Zinc works']],
  ['7f21', ['Zinc works']],
  ['pmu 7f21a9', ['Zinc works']],
  ['PMU7F21A9', ['Zinc works']],
  [' ortega  7f21 ', ['Zinc works']],
  ['o’neil shop', ['éclair shop']],
  ['flat 10', ['Flat 10']],
  ['(', []],
  ['-', []],
])('searching for "%s" finds %j', async (query, expectedNames) => {
  const {phone} = await startStore({items: ITEMS});
  const sites = phone.select(selectAllSites);

  const matches = phone.select(selectMatchingSites, sites, query);

  expect(listNames(matches)).toEqual(expectedNames);
});

test.each(['7f21a9', 'pmu 7f21a9'])(
  'suggests the site of PMU-7F21A9 for the typed serial "%s"',
  async text => {
    const {phone} = await startStore({items: ITEMS});

    const sites = phone.select(selectSitesWithSimilarSerial, text);

    expect(listNames(sites)).toEqual(['Zinc works']);
  },
);

test('lists Pending device sites and PMU faults as needing attention', async () => {
  const {phone} = await startStore({items: ITEMS});

  expect(listNames(phone.select(selectAttentionSites))).toEqual([
    'éclair shop',
    'Flat 10',
  ]);
});
