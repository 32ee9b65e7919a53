import Config from 'react-native-config';

import {version} from '../../package.json';

function readSetting(name) {
  return Config[name]?.trim() ?? '';
}

/** The settings that the native build copied from `.env`. */
export function readBuildSettings() {
  return {
    appConfig: {
      apiUrl: readSetting('API_URL').replace(/\/+$/, ''),
      appVersion: version,
      isReleaseBuild: !__DEV__,
      privacyPolicyUrl: readSetting('PRIVACY_POLICY_URL'),
    },
    mapboxAccessToken: readSetting('MAPBOX_ACCESS_TOKEN'),
  };
}
