import {fireEvent, renderAsync, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {createMapService} from '../../../src/services/map/mapService';

const {RNMBXModule} = NativeModules;
const BRISTOL_PIN = {id: 'a', kind: 'site', lat: 51.45, lng: -2.59};
const BATH_PIN = {id: 'b', kind: 'customer', lat: 51.38, lng: -2.36};

async function mountMap({MapView}, props) {
  await renderAsync(<MapView pins={[BRISTOL_PIN]} isDark={false} {...props} />);
}

async function renderMap(props) {
  await mountMap(createMapService('pk.test'), props);
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {width: 358, height: 180}},
  });
}

const getNativeProps = name => screen.root.findByType(name).props;
const getCoordinates = geoJson =>
  JSON.parse(geoJson).features.map(feature => feature.geometry.coordinates);

test('is not configured without a token', () => {
  expect(createMapService('').isConfigured).toBe(false);
});

test('calls nothing native without a token', async () => {
  await mountMap(createMapService(''));

  expect(screen.toJSON()).toBeNull();
  expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('creates no map until the token is set', async () => {
  RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await mountMap(createMapService('pk.test'));

  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('turns telemetry off once for all maps', async () => {
  const map = createMapService('pk.test');

  await mountMap(map);
  await mountMap(map);

  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('gives Mapbox the longitude first', async () => {
  await renderMap({pins: [BRISTOL_PIN, BATH_PIN]});

  expect(getCoordinates(getNativeProps('RNMBXShapeSource').shape)).toEqual([
    [-2.59, 51.45],
    [-2.36, 51.38],
  ]);
});

test('fits the camera to the north-east and south-west of the pins', async () => {
  await renderMap({pins: [BRISTOL_PIN, BATH_PIN]});

  expect(getCoordinates(getNativeProps('RNMBXCamera').stop.bounds)).toEqual([
    [-2.36, 51.45],
    [-2.59, 51.38],
  ]);
});

test.each([
  ['coinciding pins', [BRISTOL_PIN, {...BRISTOL_PIN, id: 'c'}], [-2.59, 51.45]],
  ['a pin at 0, 0', [{...BRISTOL_PIN, lat: 0, lng: 0}], [0, 0]],
])('centres on %s at street level', async (_, pins, expectedCenter) => {
  await renderMap({pins});

  const {centerCoordinate, zoom} = getNativeProps('RNMBXCamera').stop;

  expect(JSON.parse(centerCoordinate).geometry.coordinates).toEqual(
    expectedCenter,
  );
  expect(zoom).toBe(15);
});

test('leaves gestures to the surrounding scroll view', async () => {
  await renderMap();

  expect(getNativeProps('RNMBXMapView')).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('uses the dark style in the dark theme', async () => {
  await renderMap({isDark: true});

  expect(getNativeProps('RNMBXMapView').styleURL).toBe(
    'mapbox://styles/mapbox/dark-v10',
  );
});
