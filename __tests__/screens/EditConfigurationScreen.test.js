import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createFakePmu} from '../../dev/fakes/fakePmu';
import {
  applyLive,
  openEditor,
  renderChangedEditor,
  renderEditor,
} from '../support/configurationActions';
import {findTabBar, restartApp} from '../support/renderApp';
import {createSitePmu} from '../support/siteScenarios';
import {
  fillField,
  findHeading,
  pressButton,
  queryButton,
} from '../support/userActions';

describe('the list of changes', () => {
  test('marks an increase', async () => {
    await renderChangedEditor();

    expect(
      screen.getByLabelText('Max load increased from 32 A to 40 A'),
    ).toHaveTextContent(/Increase/);
  });

  test('states its length when it has to scroll', async () => {
    await renderChangedEditor();
    await fillField('Grid limit', '9');

    fireEvent(
      screen.getByLabelText('Your changes'),
      'contentSizeChange',
      390,
      1000,
    );

    expect(screen.getByText('2 changes in all')).toBeVisible();
  });

  test('does not mark a decrease', async () => {
    await renderEditor();

    await fillField('Grid limit', '5,5');

    expect(
      screen.getByLabelText('Grid limit changed from 7.2 kW to 5.5 kW'),
    ).not.toHaveTextContent(/Increase/);
  });
});

describe('saving', () => {
  test('is disabled while the settings are unchanged', async () => {
    await renderEditor();

    await fillField('Grid limit', '7,20');

    expect(screen.getByRole('button', {name: 'Apply live'})).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Save without device'}),
    ).toBeDisabled();
  });

  test('Apply live writes the parsed settings to the PMU', async () => {
    const {services} = await renderChangedEditor();
    const pmu = createSitePmu();

    await applyLive(services, pmu);

    await findHeading('Settings applied');
    expect(pmu.getSettings()).toEqual({
      maxLoadAmps: 40,
      gridLimitKw: 7.2,
      tariffMode: 'flat',
      backupReservePct: 20,
    });
  });

  test('Apply live confirms waiting settings without a new version', async () => {
    const {server, services} = await renderEditor({
      site: {reading: undefined, confirmedDeviceVersion: undefined},
    });

    await applyLive(services, createFakePmu());

    await waitFor(() =>
      expect(
        server.records.sites['site-1'].confirmedConfiguration,
      ).not.toBeNull(),
    );
    expect(server.records.configurations['site-1'].version).toBe(3);
  });

  test('Save without device makes a version without an NFC request', async () => {
    const {server, services} = await renderChangedEditor();

    await pressButton('Save without device');

    await findHeading('Saved. The PMU has not been changed.');
    await waitFor(() =>
      expect(server.records.configurations['site-1'].version).toBe(4),
    );
    expect(services.nfc.getPrompts()).toEqual([]);
  });

  test('leaves no draft', async () => {
    await renderChangedEditor();
    await pressButton('Save without device');
    await pressButton('Done');
    await findTabBar();

    await openEditor();

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('40');
    expect(queryButton('Discard draft')).not.toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a restart, invalid text included', async () => {
    const {services} = await renderEditor();
    await fillField('Grid limit', '7.25');

    await restartApp(services);
    await openEditor();

    expect(screen.getByText('Your draft was kept')).toBeVisible();
    expect(screen.getByLabelText('Grid limit')).toHaveDisplayValue('7.25');
  });

  test('can be discarded after a restart', async () => {
    const {services} = await renderChangedEditor();
    await restartApp(services);
    await openEditor();

    await pressButton('Discard draft');
    await pressButton('Discard it');
    await openEditor();

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('32');
  });

  test('stays when Back is answered with Keep editing', async () => {
    await renderChangedEditor();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('40');
  });

  test('is deleted when Back is answered with Discard', async () => {
    await renderChangedEditor();

    await pressButton('Back');
    await pressButton('Discard');
    await openEditor();

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('32');
  });

  test('reports a failed autosave', async () => {
    const {services} = await renderEditor();
    services.storage.setWritesFailing(true);

    await fillField('Max load', '40');

    expect(
      await screen.findByText("Couldn't keep a draft on this phone"),
    ).toBeVisible();
  });
});

// The Jest preset's window has a font scale of 2.
test('reduces the footer to one button when the keyboard leaves no room', async () => {
  await renderChangedEditor();

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );

  expect(screen.getByRole('button', {name: 'Show changes'})).toBeVisible();
  expect(queryButton('Apply live')).not.toBeOnTheScreen();
});

test('Back leaves an unchanged form without asking', async () => {
  await renderEditor();

  await pressButton('Back');

  expect(await findTabBar()).toBeOnTheScreen();
});
