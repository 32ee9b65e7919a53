import {NativeModules} from 'react-native';

const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const POSITION_UNAVAILABLE_CODE = 2;
const TIMEOUT_CODE = 3;

/**
 * Follows AndroidLocationManager.java of @react-native-community/geolocation.
 * A fix is `{latitude, longitude, accuracy}`; `lastKnownFix` also has `ageMs`.
 */
export function installNativeLocation({
  permission = 'granted',
  finePermission = permission,
  isLocationOn = true,
  lastKnownFix,
  gpsFix,
  networkFix,
} = {}) {
  const requestedPermissions = [];

  function requestPermission(name) {
    requestedPermissions.push(name);
    return name === FINE_PERMISSION ? finePermission : permission;
  }

  function getCurrentPosition(options, onSuccess, onError) {
    const {
      enableHighAccuracy,
      maximumAge = Infinity,
      timeout = 600000,
    } = options;
    const fix = enableHighAccuracy ? gpsFix : networkFix;
    if (!isLocationOn || (enableHighAccuracy && finePermission !== 'granted')) {
      onError({code: POSITION_UNAVAILABLE_CODE});
    } else if (lastKnownFix?.ageMs < maximumAge) {
      onSuccess({coords: lastKnownFix});
    } else if (fix) {
      onSuccess({coords: fix});
    } else {
      setTimeout(() => onError({code: TIMEOUT_CODE}), timeout);
    }
  }

  return {
    requestedPermissions,
    permissionsModule: Object.assign(NativeModules.RNPermissions, {
      request: async name => requestPermission(name),
      requestMultiple: async names =>
        Object.fromEntries(names.map(name => [name, requestPermission(name)])),
      openSettings: jest.fn(),
    }),
    geolocationModule: Object.assign(NativeModules.RNCGeolocation, {
      setConfiguration: jest.fn(),
      getCurrentPosition: jest.fn(getCurrentPosition),
    }),
  };
}
