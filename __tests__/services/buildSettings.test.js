import Config from 'react-native-config';

import {readBuildSettings} from '../../src/services/buildSettings';

test.each([
  ['https://api.firm.example', 'https://api.firm.example'],
  [' https://api.firm.example/ ', 'https://api.firm.example'],
  [undefined, ''],
])('reads API_URL %j as %j', (setting, expectedUrl) => {
  Config.API_URL = setting;

  expect(readBuildSettings().appConfig.apiUrl).toBe(expectedUrl);
});

test('reads a blank MAPBOX_ACCESS_TOKEN as no token', () => {
  Config.MAPBOX_ACCESS_TOKEN = ' ';

  expect(readBuildSettings().mapboxAccessToken).toBe('');
});

test('reads PRIVACY_POLICY_URL', () => {
  Config.PRIVACY_POLICY_URL = 'https://firm.example/privacy';

  expect(readBuildSettings().appConfig.privacyPolicyUrl).toBe(
    'https://firm.example/privacy',
  );
});
