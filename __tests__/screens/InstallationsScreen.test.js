import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import App from '../../App';
import Card from '../../src/components/Card';
import {updateSite} from '../../src/store/sites/siteThunks';
import {
  buildCustomerItem,
  buildReading,
  buildSiteItem,
} from '../support/recordBuilders';
import {createTestPhone, dispatchAction, renderApp} from '../support/renderApp';
import {
  rejectChanges,
  renderAppWithSite,
  setConnected,
  SITE_ID,
} from '../support/siteScenarios';
import {fillField, pressButton, selectOption} from '../support/userActions';

const FIRM_ITEMS = [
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

const renderFirm = () => renderApp({items: FIRM_ITEMS});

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
  it('lists active sites by name, with customer, serial and status', async () => {
    await renderFirm();

    expect(getRowLabels()).toEqual([
      'Alder Lane garage, Priya Raman, PMU-7F21A9, Active, Synced',
      'Harbour Bakery, Priya Raman, PMU-31C0D4, Active, Pending device',
      'Mill Road workshop, Tomás Ortega, PMU-88B2E7, Active, Synced, PMU fault',
    ]);
  });

  it('lists decommissioned sites under Past', async () => {
    await renderFirm();

    await selectOption('Past · 1');

    expect(getRowLabels()).toEqual([
      'Quayside, Priya Raman, PMU-72AA09, Decommissioned, Synced',
    ]);
  });

  it('marks a site Pending while its change is unsent', async () => {
    await setConnected(await renderAppWithSite(), false);

    await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('opens the site of a row', async () => {
    await renderFirm();

    await pressButton(/^Harbour Bakery/);

    expect(
      screen.getByRole('heading', {name: 'Harbour Bakery'}),
    ).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long list', async () => {
    const siteItems = Array.from({length: 200}, (_, index) =>
      buildSiteItem({siteId: `site-${index}`, pmuSerial: `PMU-${index}`}),
    );

    await renderApp({items: [buildCustomerItem(), ...siteItems]});

    expect(getRowLabels()).toHaveLength(10);
  });

  it('renders only the changed row again', async () => {
    const {server} = await renderFirm();
    const getCardProps = () =>
      screen.UNSAFE_getAllByType(Card).map(card => card.props);
    const previousProps = getCardProps();

    await act(async () =>
      server.changeConfiguration(SITE_ID, {maxLoadAmps: 40}),
    );

    expect(getCardProps().map(props => !previousProps.includes(props))).toEqual(
      [true, false, false],
    );
  });
});

describe('without sites', () => {
  it('shows a skeleton during the first download', async () => {
    const {server, services} = await createTestPhone();
    server.holdRequests('fetchChanges');
    render(<App services={services} />);

    await pressButton('Continue while it downloads');

    expect(
      await screen.findByRole('progressbar', {name: 'Loading installations'}),
    ).toBeOnTheScreen();
  });

  it('invites a first scan', async () => {
    await renderApp();

    expect(
      screen.getByText('No installations yet — scan a PMU to start'),
    ).toBeOnTheScreen();
  });

  it('opens Scan from the empty state', async () => {
    await renderApp();

    await pressButton('Scan a PMU');

    expect(screen.getByLabelText(/^Scan, tab/)).toBeSelected();
  });

  it('explains an empty Past', async () => {
    await renderAppWithSite();

    await selectOption('Past · 0');

    expect(screen.getByText('No past installations')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    [' BAKERY ', 'Harbour Bakery'],
    ['tomas', 'Mill Road workshop'],
    ['pmu 7f21a9', 'Alder Lane garage'],
  ])('finds %p', async (query, expectedName) => {
    await renderFirm();

    await searchSites(query);

    expect(getSiteNames()).toEqual([expectedName]);
  });

  it('says when no site matches', async () => {
    await renderFirm();

    await searchSites('(');

    expect(screen.getByText('No site matches')).toBeOnTheScreen();
  });

  it('leads to a match that is under Past', async () => {
    await renderFirm();
    await searchSites('quay');

    await pressButton('Show 1 past site');

    expect(getSiteNames()).toEqual(['Quayside']);
  });
});

describe('Needs attention', () => {
  it('is hidden while no site needs attention', async () => {
    await renderAppWithSite();

    expect(screen.queryByText(/Needs attention/)).not.toBeOnTheScreen();
  });

  it('keeps the sites that are Pending device or have a fault', async () => {
    await renderFirm();

    await toggleAttentionFilter();

    expect(getSiteNames()).toEqual(['Harbour Bakery', 'Mill Road workshop']);
  });

  it('counts only the sites that match the search', async () => {
    await renderFirm();

    await searchSites('bakery');

    expect(screen.getByText('Needs attention · 1')).toBeOnTheScreen();
  });

  it('counts a Failed site', async () => {
    rejectChanges(await renderAppWithSite(), 'customer_deleted');

    await dispatchAction(updateSite(SITE_ID, {name: 'Alder Lane barn'}));

    expect(await screen.findByText('Needs attention · 1')).toBeOnTheScreen();
  });

  it('switches itself off once the last site is resolved', async () => {
    const {server} = await renderAppWithSite({
      site: {confirmedDeviceVersion: undefined},
    });
    await toggleAttentionFilter();

    await act(async () => server.changeConfiguration(SITE_ID, {}, 4));

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  it('fetches a change that was not announced', async () => {
    const {server} = await renderAppWithSite();
    server.sockets.clear();
    server.changeConfiguration(SITE_ID, {maxLoadAmps: 40});

    pullToRefresh();

    expect(await screen.findByText('Pending device')).toBeOnTheScreen();
  });

  it('shows the indicator while the request is open', async () => {
    const {server} = await renderAppWithSite();
    server.holdRequests('fetchChanges');

    pullToRefresh();

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
  });

  it('reports an unreachable server', async () => {
    const {server} = await renderAppWithSite();
    server.failRequests('fetchChanges');

    pullToRefresh();

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  });
});
