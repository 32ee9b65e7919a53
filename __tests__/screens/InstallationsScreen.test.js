import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import Card from '../../src/components/Card';
import {updateSite} from '../../src/store/sites/siteThunks';
import {
  buildCustomerItem,
  buildReading,
  buildSiteItem,
} from '../support/recordBuilders';
import {
  dispatchAction,
  renderApp,
  renderAppDuringDownload,
} from '../support/renderApp';
import {rejectChanges} from '../support/serverActions';
import {
  renderAppWithSite,
  saveTeammateSettings,
  SITE_ID,
} from '../support/siteScenarios';
import {
  fillField,
  pressButton,
  selectOption,
  setConnected,
} from '../support/userActions';

const COMPANY_ITEMS = [
  buildCustomerItem(),
  buildCustomerItem({customerId: 'customer-2', name: 'Tomás Ortega'}),
  buildSiteItem({
    siteId: 'site-2',
    customerId: 'customer-2',
    name: 'Mill Road workshop',
    pmuSerial: 'PMU-88B2E7',
    reading: buildReading({status: 'fault'}),
  }),
  buildSiteItem({
    siteId: 'site-3',
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
    confirmedDeviceVersion: undefined,
  }),
  buildSiteItem(),
  buildSiteItem({siteId: 'site-4', name: 'Quayside', pmuSerial: 'PMU-72AA09'}),
  {kind: 'decommissionSite', payload: {siteId: 'site-4'}},
];

const renderInstallations = () => renderApp({items: COMPANY_ITEMS});

function getRowLabels() {
  return screen
    .queryAllByRole('button', {name: /, PMU-/})
    .map(row => row.props.accessibilityLabel);
}

const getSiteNames = () => getRowLabels().map(label => label.split(', ')[0]);

const searchSites = query => fillField('Search installations', query);

async function toggleAttentionFilter() {
  await fireEventAsync.press(await screen.findByRole('checkbox'));
}

// fireEventAsync would wait for the end of the refresh.
function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('the list', () => {
  test('lists active sites by name, with customer, serial and status', async () => {
    await renderInstallations();

    expect(getRowLabels()).toEqual([
      'Alder Lane garage, Priya Raman, PMU-7F21A9, Active, Synced',
      'Harbour Bakery, Priya Raman, PMU-31C0D4, Active, Pending device',
      'Mill Road workshop, Tomás Ortega, PMU-88B2E7, Active, Synced, PMU fault',
    ]);
  });

  test('lists decommissioned sites under Past', async () => {
    await renderInstallations();

    await selectOption('Past · 1');

    expect(getRowLabels()).toEqual([
      'Quayside, Priya Raman, PMU-72AA09, Decommissioned, Synced',
    ]);
  });

  test('marks a site Pending while its change is unsent', async () => {
    const {services} = await renderAppWithSite();
    await setConnected(services, false);

    await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('opens the site of a row', async () => {
    await renderInstallations();

    await pressButton(/^Harbour Bakery/);

    expect(
      screen.getByRole('heading', {name: 'Harbour Bakery'}),
    ).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long list', async () => {
    const siteItems = Array.from({length: 200}, (_, index) =>
      buildSiteItem({siteId: `site-${index}`, pmuSerial: `PMU-${index}`}),
    );

    await renderApp({items: [buildCustomerItem(), ...siteItems]});

    expect(getRowLabels()).toHaveLength(10);
  });

  test('renders only the changed row again', async () => {
    const {server} = await renderInstallations();
    const getCardProps = () =>
      screen.UNSAFE_getAllByType(Card).map(card => card.props);
    const previousProps = getCardProps();

    await saveTeammateSettings(server, {maxLoadAmps: 40});

    expect(getCardProps().map(props => !previousProps.includes(props))).toEqual(
      [true, false, false],
    );
  });
});

describe('without sites', () => {
  test('shows a skeleton during the first download', async () => {
    await renderAppDuringDownload();

    expect(
      await screen.findByRole('progressbar', {name: 'Loading installations'}),
    ).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    await renderApp();

    expect(
      screen.getByText('No installations yet — scan a PMU to start'),
    ).toBeOnTheScreen();
  });

  test('opens Scan from the empty state', async () => {
    await renderApp();

    await pressButton('Scan a PMU');

    expect(screen.getByLabelText(/^Scan, tab/)).toBeSelected();
  });

  test('explains an empty Past', async () => {
    await renderAppWithSite();

    await selectOption('Past · 0');

    expect(screen.getByText('No past installations')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    [' BAKERY ', 'Harbour Bakery'],
    ['tomas', 'Mill Road workshop'],
    ['pmu 7f21a9', 'Alder Lane garage'],
  ])('finds %p', async (query, expectedName) => {
    await renderInstallations();

    await searchSites(query);

    expect(getSiteNames()).toEqual([expectedName]);
  });

  test('says when no site matches', async () => {
    await renderInstallations();

    await searchSites('(');

    expect(screen.getByText('No matching sites')).toBeOnTheScreen();
  });

  test('leads to a match that is under Past', async () => {
    await renderInstallations();
    await searchSites('quay');

    await pressButton('Show 1 past site');

    expect(getSiteNames()).toEqual(['Quayside']);
  });
});

describe('Needs attention', () => {
  test('is hidden while no site needs attention', async () => {
    await renderAppWithSite();

    expect(screen.queryByText(/Needs attention/)).not.toBeOnTheScreen();
  });

  test('keeps the sites that are Pending device or have a fault', async () => {
    await renderInstallations();

    await toggleAttentionFilter();

    expect(getSiteNames()).toEqual(['Harbour Bakery', 'Mill Road workshop']);
  });

  test('counts only the sites that match the search', async () => {
    await renderInstallations();

    await searchSites('bakery');

    expect(screen.getByText('Needs attention · 1')).toBeOnTheScreen();
  });

  test('counts a Failed site', async () => {
    const {server} = await renderAppWithSite();
    rejectChanges(server, 'customer_deleted');

    await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

    expect(await screen.findByText('Needs attention · 1')).toBeOnTheScreen();
  });

  test('switches itself off once the last site is resolved', async () => {
    const {server} = await renderAppWithSite({
      site: {confirmedDeviceVersion: undefined},
    });
    await toggleAttentionFilter();

    await saveTeammateSettings(server, {}, 4);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  test('fetches a change that was not announced', async () => {
    const {server} = await renderAppWithSite();
    server.sockets.clear();
    server.changeConfiguration(SITE_ID, {maxLoadAmps: 40});

    pullToRefresh();

    expect(await screen.findByText('Pending device')).toBeOnTheScreen();
  });

  test('shows the indicator while the request is open', async () => {
    const {server} = await renderAppWithSite();
    server.holdRequests('fetchChanges');

    pullToRefresh();

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  });

  test('says in the header that a slow request is open', async () => {
    const {server} = await renderAppWithSite();
    server.holdRequests('fetchChanges');

    pullToRefresh();

    expect(await screen.findByText('Syncing…')).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    const {server} = await renderAppWithSite();
    server.failRequests('fetchChanges');

    pullToRefresh();

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  });
});
