import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {buildCustomerItem, buildSiteItem} from '../support/recordBuilders';
import {renderApp} from '../support/renderApp';
import {acceptTeammateItem, getSentPayloads} from '../support/serverActions';
import {
  fillSiteStep,
  fillWizard,
  fillWizardForCustomer,
  scanTag,
  startSetup,
} from '../support/setupActions';
import {
  findHeading,
  mockBackButton,
  presentTag,
  pressButton,
} from '../support/userActions';

describe('the steps', () => {
  test('show what was read from a new PMU', async () => {
    await startSetup();

    expect(screen.getByText('PMU-7F21A9')).toBeOnTheScreen();
    expect(screen.getByText('P200')).toBeOnTheScreen();
    expect(screen.getByText('2.4.1')).toBeOnTheScreen();
    expect(
      screen.queryByText('This PMU already has settings'),
    ).not.toBeOnTheScreen();
  });

  test('say when the PMU already has settings', async () => {
    await startSetup({pmu: createFakePmu({deviceVersion: 3})});

    expect(screen.getByText('This PMU already has settings')).toBeOnTheScreen();
  });

  test('are announced to the screen reader', async () => {
    await startSetup();

    await pressButton('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 2 of 3. Customer and site',
    );
  });

  test('do not advance without a customer, a name and an address', async () => {
    await startSetup();
    await pressButton('Next');

    await pressButton('Next');

    expect(
      screen.getByText('Choose a customer or add a new one'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter a site name')).toBeOnTheScreen();
    expect(screen.getByText("Enter the site's address")).toBeOnTheScreen();
  });

  test('give the limits no default values', async () => {
    await startSetup();
    await pressButton('Next');
    await fillSiteStep();

    await pressButton('Next');

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Grid limit')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Backup reserve')).toHaveDisplayValue('');
  });

  test('go back one at a time with the system back action', async () => {
    const pressBackButton = mockBackButton();
    await startSetup();
    await fillWizard('Flat 7');

    await pressBackButton();
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Flat 7');
    await pressBackButton();

    expect(await findHeading('Device')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('starts the site at the version that the PMU confirmed', async () => {
    const pmu = createFakePmu({deviceVersion: 3});
    const {server, services} = await startSetup({pmu});
    await fillWizard();

    await pressButton('Save');
    await presentTag(services, pmu);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(
      screen.getByText(/^The PMU confirmed version 4 at/),
    ).toBeOnTheScreen();
    expect(getSentPayloads(server, 'createSite')).toMatchObject([
      {
        name: 'Alder Lane garage',
        version: 4,
        settings: {maxLoadAmps: 40, gridLimitKw: 7.2, backupReservePct: 20},
      },
    ]);
  });

  test('writes once when Save is tapped twice', async () => {
    const {pmu, services} = await startSetup();
    await fillWizard();
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await presentTag(services, pmu);
    await presentTag(services, pmu);

    expect(await findHeading('PMU is set up')).toBeOnTheScreen();
    expect(pmu.getWriteCount()).toBe(1);
  });

  test('without the device says that the PMU has not been changed', async () => {
    await startSetup();
    await fillWizard();

    await pressButton('Save without device');

    expect(
      await findHeading('Saved. The PMU has not been changed.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pending device')).toBeOnTheScreen();
  });

  test('without the device does not vibrate', async () => {
    const {services} = await startSetup();
    await fillWizard();

    await pressButton('Save without device');

    await findHeading('Saved. The PMU has not been changed.');
    expect(services.haptics.getVibrationCount()).toBe(0);
  });

  test('leads through the new site back to Installations', async () => {
    await startSetup();
    await fillWizard();
    await pressButton('Save without device');

    await pressButton('View site');
    await findHeading('Alder Lane garage');
    await pressButton('Back');

    expect(await findHeading('Installations')).toBeOnTheScreen();
  });

  test('returns to the second step if the customer was deleted', async () => {
    const {server} = await startSetup({items: [buildCustomerItem()]});
    await fillWizardForCustomer('Priya Raman');

    await acceptTeammateItem(server, {
      kind: 'deleteCustomer',
      payload: {customerId: 'customer-1'},
    });
    await screen.findByText(/was deleted/, {includeHiddenElements: true});
    await pressButton('Save');

    expect(
      await screen.findByText(
        'Priya Raman was deleted. Choose another customer.',
      ),
    ).toBeOnTheScreen();
  });
});

test('offers the site that the opening pull finds for the serial', async () => {
  const {server, services} = await renderApp({
    services: {realtime: {openSocket: () => () => {}}},
  });
  server.acceptItem(buildCustomerItem());
  server.acceptItem(buildSiteItem());

  await scanTag(services, createFakePmu({deviceVersion: 3}));
  await findHeading('This PMU is already on a site');
  await pressButton('Open that site');

  expect(await findHeading('Alder Lane garage')).toBeOnTheScreen();
});
