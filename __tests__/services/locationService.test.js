import {Platform} from 'react-native';

import {createLocationService} from '../../src/services/locationService';
import {installNativeLocation} from '../support/native/nativeLocation';

const GPS_FIX = {latitude: 51.4545, longitude: -2.5879, accuracy: 6};
const NETWORK_FIX = {latitude: 51.45, longitude: -2.59, accuracy: 900};

async function locatePhone() {
  const position = createLocationService().getCurrentPosition();
  await jest.advanceTimersByTimeAsync(24000);
  return position;
}

test('returns the GPS fix with its accuracy', async () => {
  installNativeLocation({gpsFix: GPS_FIX, networkFix: NETWORK_FIX});

  expect(await locatePhone()).toEqual({
    status: 'located',
    lat: 51.4545,
    lng: -2.5879,
    accuracyMeters: 6,
  });
});

test('requests no permission until a position is needed', () => {
  const {requestedPermissions} = installNativeLocation();

  createLocationService();

  expect(requestedPermissions).toEqual([]);
});

test("turns off the geolocation library's own permission prompt", () => {
  const {geolocationModule} = installNativeLocation();

  createLocationService();

  expect(geolocationModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('requests foreground permissions only', async () => {
  const {requestedPermissions} = installNativeLocation({gpsFix: GPS_FIX});

  await locatePhone();

  expect(requestedPermissions).toEqual(
    Platform.select({
      android: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ],
      ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
    }),
  );
});

test.each(['denied', 'blocked'])(
  'reports a %s permission',
  async permission => {
    installNativeLocation({permission, gpsFix: GPS_FIX});

    expect(await locatePhone()).toEqual({status: permission});
  },
);

test('ignores a stale fix from the previous site', async () => {
  installNativeLocation({
    lastKnownFix: {latitude: 50, longitude: 1, ageMs: 60000},
    gpsFix: GPS_FIX,
  });

  expect(await locatePhone()).toMatchObject({lat: 51.4545, lng: -2.5879});
});

test('uses the network fix when only coarse location is granted', async () => {
  installNativeLocation({
    finePermission: 'denied',
    gpsFix: GPS_FIX,
    networkFix: NETWORK_FIX,
  });

  expect(await locatePhone()).toMatchObject({accuracyMeters: 900});
});

test('uses the network fix when GPS times out', async () => {
  installNativeLocation({networkFix: NETWORK_FIX});

  expect(await locatePhone()).toMatchObject({accuracyMeters: 900});
});

test('times out when no provider has a fix', async () => {
  installNativeLocation();

  expect(await locatePhone()).toEqual({status: 'timedOut'});
});

test('times out when the native module calls neither callback', async () => {
  const {geolocationModule} = installNativeLocation();
  geolocationModule.getCurrentPosition.mockImplementation(() => {});

  expect(await locatePhone()).toEqual({status: 'timedOut'});
});

test('reports location as unavailable while it is switched off', async () => {
  installNativeLocation({isLocationOn: false});

  expect(await locatePhone()).toEqual({status: 'unavailable'});
});

test("opens the app's settings page", async () => {
  const {permissionsModule} = installNativeLocation();

  await createLocationService().openSettings();

  expect(permissionsModule.openSettings).toHaveBeenCalledWith('application');
});
