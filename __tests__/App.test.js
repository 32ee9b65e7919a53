import {renderAsync, screen} from '@testing-library/react-native';

import App from '../App';
import {allowConsoleErrors} from './support/consoleErrors';
import {buildCustomerItem} from './support/recordBuilders';
import {
  createTestEnvironment,
  findTabBar,
  renderAppDuringDownload,
} from './support/renderApp';
import {pressButton} from './support/userActions';

async function renderReleaseBuild(apiUrl) {
  const appConfig = {apiUrl, appVersion: '1.0.0', isReleaseBuild: true};
  const {server, services} = await createTestEnvironment({
    services: {appConfig},
  });
  await renderAsync(<App services={services} />);
  return server;
}

test('shows the splash while storage is being read', async () => {
  const {services} = await createTestEnvironment();
  services.storage.pauseReads();

  await renderAsync(<App services={services} />);

  expect(screen.getByRole('img', {name: 'Amptap'})).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

describe('a release build', () => {
  test.each([undefined, '', 'https://', 'http://api.amptap.example'])(
    'refuses to start with the API URL %p',
    async apiUrl => {
      const server = await renderReleaseBuild(apiUrl);

      expect(
        await screen.findByText('No secure server address'),
      ).toBeOnTheScreen();
      expect(server.api.fetchChanges).not.toHaveBeenCalled();
    },
  );

  test('starts with an HTTPS API URL', async () => {
    await renderReleaseBuild('https://api.amptap.example');

    expect(await findTabBar()).toBeOnTheScreen();
  });
});

describe('the first download', () => {
  test('counts the records received so far', async () => {
    const {server, services} = await createTestEnvironment({
      items: [buildCustomerItem()],
    });
    const firstPage = await server.api.fetchChanges({});
    server.holdRequests('fetchChanges');
    server.api.fetchChanges.mockResolvedValueOnce({
      ...firstPage,
      hasMore: true,
    });

    await renderAsync(<App services={services} />);

    expect(await screen.findByText('4 records so far')).toBeOnTheScreen();
  });

  test('continues behind the tabs on request', async () => {
    await renderAppDuringDownload();

    expect(await findTabBar()).toBeOnTheScreen();
    expect(screen.getByText('Downloading your sites')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const {server, services} = await createTestEnvironment();
    const restoreRequests = server.failRequests('fetchChanges');
    await renderAsync(<App services={services} />);
    await screen.findByText("Couldn't download your sites");

    restoreRequests();
    await pressButton('Try again');

    expect(await findTabBar()).toBeOnTheScreen();
  });

  test('is reported as failed while offline', async () => {
    const {services} = await createTestEnvironment();
    services.network.setConnected(false);

    await renderAsync(<App services={services} />);

    expect(
      await screen.findByText("Couldn't download your sites"),
    ).toBeOnTheScreen();
  });
});

test('retries after a storage read error', async () => {
  const {services} = await createTestEnvironment();
  services.storage.setReadsFailing(true);
  await renderAsync(<App services={services} />);
  await screen.findByText("Couldn't open your saved data");

  services.storage.setReadsFailing(false);
  await pressButton('Try again');

  expect(await findTabBar()).toBeOnTheScreen();
});

test('restarts after an unexpected error', async () => {
  allowConsoleErrors();
  const {server, services} = await createTestEnvironment();
  server.api.fetchChanges.mockRejectedValueOnce(new TypeError('unexpected'));
  await renderAsync(<App services={services} />);
  await screen.findByText('Something went wrong');

  await pressButton('Restart');

  expect(await findTabBar()).toBeOnTheScreen();
});
