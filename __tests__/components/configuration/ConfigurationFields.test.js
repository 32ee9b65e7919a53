import {fireEvent, screen, within} from '@testing-library/react-native';
import {TimePicker} from 'react-native-paper-dates';

import {renderEditor} from '../../support/configurationActions';
import {buildSettings, buildSiteItem} from '../../support/recordBuilders';
import {fillField, pressButton, selectOption} from '../../support/userActions';

async function fillPeakTimes(peakStart, peakEnd) {
  await selectOption('Time of use');
  await fillField('Peak starts', peakStart);
  await fillField('Peak ends', peakEnd);
}

test('shows the error of a limit once its field loses the focus', async () => {
  await renderEditor();

  await fillField('Grid limit', '7.25');

  expect(screen.getByText('Use one decimal place at most')).toBeVisible();
});

test('blocks a time-of-use save without peak times', async () => {
  const {services} = await renderEditor();
  await selectOption('Time of use');

  await pressButton('Apply live');

  expect(screen.getByText('Enter the start time')).toBeVisible();
  expect(screen.getByText('Enter the end time')).toBeVisible();
  expect(services.nfc.isSessionOpen()).toBe(false);
});

test('adds the colon to a time typed on the keypad', async () => {
  await renderEditor();

  await fillPeakTimes('730', '1700');

  expect(screen.getByLabelText('Peak starts')).toHaveDisplayValue('07:30');
  expect(screen.getByLabelText('Peak ends')).toHaveDisplayValue('17:00');
});

test('says that a peak runs past midnight', async () => {
  await renderEditor();

  await fillPeakTimes('2200', '600');

  expect(screen.getByText('The peak runs past midnight.')).toBeVisible();
});

test('clears the error for equal times when the start changes', async () => {
  await renderEditor();
  await fillPeakTimes('1700', '1700');
  const error = screen.getByText('Must differ from the start time');

  await fillField('Peak starts', '1600');

  expect(error).not.toBeOnTheScreen();
});

test('takes a time from the clock face', async () => {
  await renderEditor();
  await selectOption('Time of use');
  await pressButton('Pick the start time');

  fireEvent(screen.UNSAFE_getByType(TimePicker.type), 'change', {
    hours: 6,
    minutes: 5,
  });
  await pressButton('Set time');

  expect(screen.getByLabelText('Peak starts')).toHaveDisplayValue('06:05');
});

describe('copy settings', () => {
  const BAKERY_ITEM = buildSiteItem({
    siteId: 'site-2',
    name: 'Harbour Bakery',
    pmuSerial: 'PMU-31C0D4',
    settings: buildSettings({
      maxLoadAmps: 63,
      tariffMode: 'timeOfUse',
      peakStart: '16:00',
      peakEnd: '19:00',
    }),
  });

  async function renderCopySheet() {
    await renderEditor({laterItems: [BAKERY_ITEM]});
    await pressButton('Copy settings from another site');
    return within(screen.getByLabelText('Copy settings'));
  }

  test('fills the form from the chosen site', async () => {
    await renderCopySheet();

    await pressButton(/^Harbour Bakery/);

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('63');
    expect(screen.getByLabelText('Peak starts')).toHaveDisplayValue('16:00');
  });

  test('omits the site being edited', async () => {
    const sheet = await renderCopySheet();

    expect(sheet.getByText('Harbour Bakery')).toBeOnTheScreen();
    expect(sheet.queryByText('Alder Lane garage')).not.toBeOnTheScreen();
  });

  test('says when no site matches the search', async () => {
    const sheet = await renderCopySheet();

    await fillField('Search sites', 'orchard');

    expect(sheet.getByText('No matching sites')).toBeOnTheScreen();
  });

  test('is not offered without another site', async () => {
    await renderEditor();

    expect(
      screen.queryByText('Copy settings from another site'),
    ).not.toBeOnTheScreen();
  });
});
