import {screen, waitFor} from '@testing-library/react-native';

import {buildReading, buildSiteItem} from '../support/recordBuilders';
import {renderSiteDetail, SITE_ID} from '../support/siteScenarios';
import {fillField, pressButton} from '../support/userActions';

const NOTE_LABEL = 'Note (optional)';

describe('the dialog', () => {
  async function renderDialog(note) {
    const app = await renderSiteDetail();
    await pressButton('Mark decommissioned');
    await fillField(NOTE_LABEL, note);
    return app;
  }

  test('says that the PMU is not switched off or reset', async () => {
    await renderDialog('');

    expect(
      screen.getByText('This does not switch off or reset the PMU.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [' Garage demolished ', {siteId: 'site-1', note: 'Garage demolished'}],
    ['  ', {siteId: 'site-1'}],
  ])('sends the note %p trimmed', async (note, expectedPayload) => {
    const {server} = await renderDialog(note);

    await pressButton('Decommission');

    await waitFor(() =>
      expect(server.acceptedItems[0]?.payload).toEqual(expectedPayload),
    );
  });

  test('refuses a note over 500 characters', async () => {
    const {server} = await renderDialog('x'.repeat(501));

    await pressButton('Decommission');

    expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
    expect(server.acceptedItems).toEqual([]);
  });

  test('keeps the note after Cancel', async () => {
    await renderDialog('Garage demolished');

    await pressButton('Cancel');
    await pressButton('Mark decommissioned');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
      'Garage demolished',
    );
  });

  test('stays open when the storage write fails', async () => {
    const {services} = await renderDialog('Garage demolished');
    services.storage.setWritesFailing(true);

    await pressButton('Decommission');

    expect(
      await screen.findByText("Couldn't save on this phone"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toBeOnTheScreen();
  });
});

describe('a past site', () => {
  function renderPastSite(...laterItems) {
    const payload = {siteId: SITE_ID, note: 'Garage demolished'};
    const createdAt = '2026-12-01T12:00:00Z';
    return renderSiteDetail({
      laterItems: [
        {kind: 'decommissionSite', payload, createdAt},
        ...laterItems,
      ],
    });
  }

  test('says when, by whom and why it was decommissioned', async () => {
    await renderPastSite();

    expect(
      await screen.findByText('Ended 1 December 2026 by Sam Okafor'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Garage demolished')).toBeOnTheScreen();
  });

  test('is read-only', async () => {
    await renderPastSite();

    const buttons = screen.getAllByRole('button');

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Copy serial PMU-7F21A9',
      'Priya Raman, Customer',
      expect.stringMatching(/^History/),
    ]);
  });

  test('still names its deleted customer, without a link', async () => {
    await renderPastSite({
      kind: 'deleteCustomer',
      payload: {customerId: 'customer-1'},
    });

    expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Priya/})).not.toBeOnTheScreen();
  });

  test('does not show what its PMU reports on a later site', async () => {
    await renderPastSite(
      buildSiteItem({
        siteId: 'site-2',
        reading: buildReading({status: 'fault'}),
      }),
    );

    await screen.findByText('Past installation');
    expect(screen.queryByText(/fault/i)).not.toBeOnTheScreen();
  });
});
