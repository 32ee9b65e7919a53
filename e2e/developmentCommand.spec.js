import {expect, test} from '@playwright/test';

import {watchConsoleErrors} from './support/consoleErrors';
import {spawnDevelopmentCommand} from './support/developmentCommand';
import {getField, getHeading, pressButton} from './support/pageActions';
import {fillWizard} from './support/setupActions';

let command;

// In one worker, so that the tests share one run of the command.
test.describe.configure({mode: 'default', timeout: 240000});
// Vite compiles the app and its dependencies on the first request.
test.use({viewport: {width: 1440, height: 900}, actionTimeout: 90000});

test.beforeAll(async () => {
  command = await spawnDevelopmentCommand();
  await command.waitUntilRunning();
});

test.afterAll(() => command.destroy());

async function openScanTab(page) {
  await page.goto(command.findPrintedValue(/App preview +(\S+)/));
  const app = page.getByTitle('Phone').contentFrame();
  await getField(app, 'Email').fill(command.findPrintedValue(/(\S+@\S+)/));
  await getField(app, 'Password').fill(
    command.findPrintedValue(/password (\S+)/),
  );
  await pressButton(app, 'Sign in');
  await app.getByRole('tab', {name: 'Scan'}).click();
  return app;
}

test('sets up a PMU with the printed login and the control panel', async ({
  page,
}) => {
  const consoleErrors = watchConsoleErrors(page);
  const app = await openScanTab(page);
  const pmuRow = page.getByRole('listitem').filter({hasText: 'New PMU'});

  await pressButton(page, 'Tap a new PMU');
  await fillWizard(app, {
    siteName: 'Station Road shop',
    customerName: 'Grace Evans',
  });
  await pressButton(app, 'Save');
  await pressButton(pmuRow, 'Tap');

  await expect(getHeading(app, 'PMU is set up')).toBeVisible();
  await expect(pmuRow).toContainText('v1 · 40 A · 7.2 kW');
  expect(consoleErrors.getUnexpectedErrors()).toEqual([]);
});

test('simulates a demo PMU at the version that its site confirmed', async ({
  page,
}) => {
  const app = await openScanTab(page);

  await pressButton(page.getByRole('listitem', {name: 'PMU-7F21A9'}), 'Tap');

  await expect(getHeading(app, 'Alder Lane garage')).toBeVisible();
  await expect(
    app.getByText('Version 3 is on the PMU and the server'),
  ).toBeVisible();
});

test('starts Metro', async ({request}) => {
  const statusUrl = `${command.findPrintedValue(/Metro +(\S+)/)}/status`;

  await expect(async () => {
    const response = await request.get(statusUrl);
    expect(await response.text()).toBe('packager-status:running');
  }).toPass();
});
