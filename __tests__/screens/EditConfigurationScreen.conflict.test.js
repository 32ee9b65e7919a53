import {screen, waitFor} from '@testing-library/react-native';

import {
  applyLive,
  openEditor,
  renderChangedEditor,
} from '../support/configurationActions';
import {acceptTeammateItem} from '../support/serverActions';
import {createSitePmu, saveTeammateSettings} from '../support/siteScenarios';
import {findHeading, pressButton, setConnected} from '../support/userActions';

async function changeGridLimit(server) {
  await saveTeammateSettings(server, {gridLimitKw: 9});
}

describe("a teammate's change that arrives while the form is open", () => {
  test('is explained with its author and its values', async () => {
    const {server} = await renderChangedEditor();

    await changeGridLimit(server);

    expect(
      await screen.findByText(
        /^Jo Berg saved version 4 today at 09:41\. Grid limit went from 7\.2 kW to 9 kW\./,
      ),
    ).toBeVisible();
  });

  test('does not alter the fields', async () => {
    const {server} = await renderChangedEditor();

    await changeGridLimit(server);

    await screen.findByText('Site changed by another installer');
    expect(screen.getByLabelText('Grid limit')).toHaveDisplayValue('7.2');
  });

  test('is merged with the draft by Load latest settings', async () => {
    const {server} = await renderChangedEditor();
    await changeGridLimit(server);

    await pressButton('Load latest settings');

    expect(screen.getByLabelText('Grid limit')).toHaveDisplayValue('9');
    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('40');
  });

  test('stops Apply live before the NFC request', async () => {
    const {server, services} = await renderChangedEditor();
    await changeGridLimit(server);

    await pressButton('Apply live');

    await findHeading('Site changed by another installer');
    expect(services.nfc.getPrompts()).toEqual([]);
  });

  test('is kept when the reviewed draft is saved', async () => {
    const {server} = await renderChangedEditor();
    await changeGridLimit(server);
    await pressButton('Save without device');
    await pressButton('Review changes');

    await pressButton('Save without device');

    await waitFor(() =>
      expect(server.records.configurations['site-1']).toMatchObject({
        version: 5,
        maxLoadAmps: 40,
        gridLimitKw: 9,
      }),
    );
  });
});

test('names both serials when the PMU is replaced meanwhile', async () => {
  const {server} = await renderChangedEditor();

  await acceptTeammateItem(server, {
    kind: 'replacePmu',
    payload: {
      siteId: 'site-1',
      previousPmuSerial: 'PMU-7F21A9',
      pmuSerial: 'PMU-31C0D4',
    },
  });

  expect(
    await screen.findByText(/^PMU-7F21A9 was replaced by PMU-31C0D4/),
  ).toBeVisible();
});

test("does not report the installer's own save as a conflict", async () => {
  await renderChangedEditor();

  await pressButton('Save without device');

  await findHeading('Saved. The PMU has not been changed.');
  expect(
    screen.queryByText('Site changed by another installer', {
      includeHiddenElements: true,
    }),
  ).not.toBeOnTheScreen();
});

describe('a live change that the server refuses later', () => {
  async function renderRefusedChange() {
    const {server, services} = await renderChangedEditor();
    await setConnected(services, false);
    await applyLive(services, createSitePmu());
    await pressButton('Done');
    await changeGridLimit(server);
    await setConnected(services, true);
    await screen.findByRole('button', {name: /^Alder Lane garage.*Failed/});
    await openEditor();
  }

  test('says that the PMU needs another visit', async () => {
    await renderRefusedChange();

    expect(screen.getByText(/needs another visit/)).toBeVisible();
  });

  test('stays as a draft when the form is left', async () => {
    await renderRefusedChange();

    await pressButton('Back');
    await openEditor();

    expect(screen.getByLabelText('Max load')).toHaveDisplayValue('40');
  });

  test('warns that discarding its draft does not change the PMU', async () => {
    await renderRefusedChange();

    await pressButton('Discard draft');

    expect(
      await screen.findByText('The PMU holds these settings'),
    ).toBeOnTheScreen();
  });

  test('no longer counts as Failed once its draft is discarded', async () => {
    await renderRefusedChange();

    await pressButton('Discard draft');
    await pressButton('Discard it');

    expect(
      await screen.findByRole('button', {
        name: /^Alder Lane garage.*Pending device/,
      }),
    ).toBeOnTheScreen();
  });
});
