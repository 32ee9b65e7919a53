import {act, screen} from '@testing-library/react-native';

import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {openTab, restartApp} from '../support/renderApp';
import {getSentPayloads} from '../support/serverActions';
import {fillWizard, scanTag, startSetup} from '../support/setupActions';
import {
  fillField,
  findHeading,
  presentTag,
  pressButton,
} from '../support/userActions';

async function startNamedSetup() {
  const app = await startSetup();
  await pressButton('Next');
  await fillField('Site name', 'Flat 7');
  return app;
}

describe('leaving the wizard', () => {
  test('asks nothing before anything is entered', async () => {
    await startSetup();
    await pressButton('Next');

    await pressButton('Close');

    expect(await findHeading('Scan')).toBeOnTheScreen();
  });

  test('keeps the form on Keep editing', async () => {
    await startNamedSetup();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Flat 7');
  });

  test('lists the draft on Scan after Finish later', async () => {
    await startNamedSetup();

    await pressButton('Close');
    await pressButton('Finish later');

    expect(
      await screen.findByRole('button', {name: /^Flat 7, Unfinished setup/}),
    ).toBeOnTheScreen();
  });

  test('deletes the draft on Discard setup', async () => {
    await startNamedSetup();

    await pressButton('Close');
    await pressButton('Discard setup');

    await findHeading('Scan');
    expect(screen.queryByText(/Unfinished setup/)).not.toBeOnTheScreen();
  });

  test('stays open if Finish later cannot store the draft', async () => {
    const {services} = await startNamedSetup();
    services.storage.setWritesFailing(true);

    await pressButton('Close');
    await pressButton('Finish later');

    expect(screen.getByText("Couldn't save on this phone")).toBeOnTheScreen();
  });

  test("asks about the draft before opening a teammate's site for the PMU", async () => {
    const {server} = await startNamedSetup();
    await act(async () => {
      server.acceptItem(buildCustomerItem());
      server.acceptItem(buildSiteItem());
    });

    await pressButton('Open that site');
    await pressButton('Discard setup');

    expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
  });

  test('leaves no draft after a save', async () => {
    await startSetup();
    await fillWizard();
    await pressButton('Save without device');

    await openTab('Scan');

    await findHeading('Scan');
    expect(screen.queryByText(/Unfinished setup/)).not.toBeOnTheScreen();
  });
});

describe('after the app is killed', () => {
  async function renderStoredSetup() {
    const {pmu, services} = await startNamedSetup();
    await restartApp(services);
    await scanTag(services, pmu);
  }

  test('the setup resumes on the first incomplete step', async () => {
    await renderStoredSetup();

    await pressButton('Resume setup');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Flat 7');
  });

  test('Start over clears the form', async () => {
    await renderStoredSetup();

    await pressButton('Start over');
    await pressButton('Discard');
    await pressButton('Next');

    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('');
  });

  test('Start over deletes the draft', async () => {
    await renderStoredSetup();

    await pressButton('Start over');
    await pressButton('Discard');
    await pressButton('Close');

    await findHeading('Scan');
    expect(screen.queryByText(/Unfinished setup/)).not.toBeOnTheScreen();
  });

  test('a write that landed is shown as existing settings and replaced', async () => {
    const {pmu, server, services} = await startSetup();
    await fillWizard();
    await pressButton('Save');
    await presentTag(services, pmu, {pausesAt: 'confirm'});
    await restartApp(services);

    await scanTag(services, pmu);
    await screen.findByText('This PMU already has settings');
    await pressButton('Resume setup');
    await pressButton('Save');
    await presentTag(services, pmu);

    await screen.findByText('Synced');
    expect(getSentPayloads(server, 'createSite')).toMatchObject([
      {version: 2, confirmedDeviceVersion: 2},
    ]);
  });

  test('a tag that the write erased offers its draft and can be written', async () => {
    const {pmu, services} = await startSetup();
    await fillWizard();
    await pressButton('Save');
    await presentTag(services, pmu, {leavesAt: 'duringWrite'});
    await restartApp(services);

    await scanTag(services, pmu);
    await screen.findByText('The last write was not confirmed');
    await pressButton('Resume setup');
    await pressButton('Save');
    await presentTag(services, pmu);
    await pressButton('Overwrite');
    await presentTag(services, pmu);

    expect(await findHeading('PMU is set up')).toBeOnTheScreen();
    expect(pmu.getSettings().maxLoadAmps).toBe(40);
  });
});
