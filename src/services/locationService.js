import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

import {withTimeout} from './timing';

// Android ignores a request for fine location that leaves out coarse location.
const LOCATION_PERMISSIONS = Platform.select({
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
});

// By default Android returns a fix of any age, such as the previous site's.
const MAX_FIX_AGE_MS = 10000;
const FIX_TIMEOUT_MS = 10000;
// Android calls neither callback after a SecurityException.
const CALLBACK_TIMEOUT_MS = FIX_TIMEOUT_MS + 2000;

const ERROR_CODES = {permissionDenied: 1, positionUnavailable: 2, timeout: 3};
const RETRYABLE_CODES = [ERROR_CODES.positionUnavailable, ERROR_CODES.timeout];
const STATUSES_BY_ERROR_CODE = {
  [ERROR_CODES.permissionDenied]: 'denied',
  [ERROR_CODES.timeout]: 'timedOut',
};

function requestFix({enableHighAccuracy}) {
  const fix = new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy,
      maximumAge: MAX_FIX_AGE_MS,
      timeout: FIX_TIMEOUT_MS,
    });
  });
  return withTimeout(fix, CALLBACK_TIMEOUT_MS, {code: ERROR_CODES.timeout});
}

// GPS fails indoors, and also when only coarse location is granted.
async function requestBestFix() {
  try {
    return await requestFix({enableHighAccuracy: true});
  } catch (error) {
    if (RETRYABLE_CODES.includes(error.code)) {
      return requestFix({enableHighAccuracy: false});
    }
    throw error;
  }
}

async function getCurrentPosition() {
  try {
    const results = Object.values(await requestMultiple(LOCATION_PERMISSIONS));
    if (!results.includes(RESULTS.GRANTED)) {
      return {status: results.includes(RESULTS.DENIED) ? 'denied' : 'blocked'};
    }
    const {coords} = await requestBestFix();
    return {
      status: 'located',
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
    };
  } catch (error) {
    return {status: STATUSES_BY_ERROR_CODE[error.code] ?? 'unavailable'};
  }
}

export function createLocationService() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return {getCurrentPosition, openSettings: () => openSettings('application')};
}
