import {screen} from '@testing-library/react-native';

import {createFakePmu} from '../../../dev/fakes/fakePmu';
import {
  applyLive,
  renderChangedEditor,
  renderEditor,
} from '../../support/configurationActions';
import {waitForAcceptedItems} from '../../support/serverActions';
import {createSitePmu} from '../../support/siteScenarios';
import {findHeading, presentTag, pressButton} from '../../support/userActions';

/** A teammate applies the current settings, and this phone is not notified. */
function confirmWithoutAnnouncement(server, confirmedDeviceVersion) {
  server.sockets.clear();
  server.acceptItem({
    kind: 'confirmConfiguration',
    payload: {
      siteId: 'site-1',
      pmuSerial: 'PMU-7F21A9',
      baseConfigurationId: server.records.configurations['site-1'].id,
      confirmedDeviceVersion,
    },
  });
}

describe('after an unconfirmed write', () => {
  async function renderUnconfirmedWrite(leavesAt) {
    const app = await renderChangedEditor();
    const pmu = createSitePmu();
    await applyLive(app.services, pmu, {leavesAt});
    await findHeading('The PMU did not confirm');
    return {...app, pmu};
  }

  test.each(['beforeWrite', 'duringWrite', 'afterWrite'])(
    'Write again saves exactly one version if the tag left at %s',
    async leavesAt => {
      const {server, services, pmu} = await renderUnconfirmedWrite(leavesAt);

      await pressButton('Write again');
      await presentTag(services, pmu);

      await findHeading('Settings applied');
      expect(await waitForAcceptedItems(server)).toMatchObject([
        {kind: 'saveConfiguration', payload: {fromVersion: 3}},
      ]);
    },
  );

  test('a failed retry says that the write is still not confirmed', async () => {
    const {services, pmu} = await renderUnconfirmedWrite('afterWrite');

    await pressButton('Write again');
    await presentTag(services, pmu, {leavesAt: 'read'});

    expect(
      await screen.findByText('Your earlier write is still not confirmed'),
    ).toBeOnTheScreen();
  });

  test('the form warns that the write was not confirmed', async () => {
    await renderUnconfirmedWrite('afterWrite');

    await pressButton('Close');

    expect(screen.getByText('Your last write was not confirmed')).toBeVisible();
  });

  test('closing the sheet withdraws the consent', async () => {
    const {services, pmu} = await renderUnconfirmedWrite('afterWrite');
    await pressButton('Close');

    await applyLive(services, pmu);

    expect(
      await screen.findByText(/version 4 from your unconfirmed write/),
    ).toBeOnTheScreen();
    expect(pmu.getWriteCount()).toBe(1);
  });
});

describe('on an unexpected device version', () => {
  test('shows both versions', async () => {
    const {services} = await renderChangedEditor();

    await applyLive(services, createFakePmu({deviceVersion: 7}));

    expect(
      await screen.findByText(/version 7; this phone expected version 3/),
    ).toBeOnTheScreen();
  });

  test('writes nothing without consent', async () => {
    const {services} = await renderChangedEditor();
    const pmu = createFakePmu({deviceVersion: 7});

    await applyLive(services, pmu);

    await findHeading('The PMU has other settings');
    expect(pmu.getWriteCount()).toBe(0);
  });

  test('Overwrite writes on the next tap', async () => {
    const {services} = await renderChangedEditor();
    const pmu = createFakePmu({deviceVersion: 7});
    await applyLive(services, pmu);

    await pressButton('Overwrite');
    await presentTag(services, pmu);

    await findHeading('Settings applied');
    expect(pmu.getDeviceVersion()).toBe(8);
  });

  test('Overwrite does not cover a different version', async () => {
    const {services} = await renderChangedEditor();
    await applyLive(services, createFakePmu({deviceVersion: 7}));

    await pressButton('Overwrite');
    await presentTag(services, createFakePmu({deviceVersion: 9}));

    expect(await screen.findByText(/It reports version 9/)).toBeOnTheScreen();
  });

  test('the check for changes can be cancelled', async () => {
    const {server, services} = await renderChangedEditor();
    server.holdRequests('fetchChanges');
    await applyLive(services, createFakePmu({deviceVersion: 7}));
    const heading = await findHeading('Checking for changes…');

    await pressButton('Cancel');

    expect(heading).not.toBeOnTheScreen();
  });

  test('Try again writes once a pull explains the version', async () => {
    const {server, services} = await renderChangedEditor();
    const pmu = createFakePmu({deviceVersion: 7});
    confirmWithoutAnnouncement(server, 7);
    await applyLive(services, pmu);
    await findHeading('Site brought up to date');

    await pressButton('Try again');
    await presentTag(services, pmu);

    expect(await findHeading('Settings applied')).toBeOnTheScreen();
  });

  test('says that a teammate already applied the waiting settings', async () => {
    const {server, services} = await renderEditor({
      site: {confirmedDeviceVersion: undefined},
    });
    confirmWithoutAnnouncement(server, 7);

    await applyLive(services, createFakePmu({deviceVersion: 7}));

    expect(await findHeading('Already applied')).toBeOnTheScreen();
  });
});
