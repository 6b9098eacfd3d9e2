import * as Location from 'expo-location';

import { flushTasks } from '@/test/launch-process';

import { expoGeocoder } from './expo-geocoder';
import { expoLocationProvider } from './expo-location-provider';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
  geocodeAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

test.each([
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } }, 'whenInUse'],
  [{ granted: true, ios: { scope: 'always', accuracy: 'full' } }, 'always'],
  [{ granted: true, ios: { scope: 'always', accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('the permission %j is %s', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await expoLocationProvider.getPermissionStatus()).toBe(expectedPermission);
});

test.each([
  ['whenInUse', Location.requestForegroundPermissionsAsync],
  ['always', Location.requestBackgroundPermissionsAsync],
])('the scope %s shows its own dialog', async (scope, requestFunction) => {
  await expoLocationProvider.requestPermission(scope);
  expect(requestFunction).toHaveBeenCalledTimes(1);
});

test('a watch asks for high accuracy', () => {
  expoLocationProvider.watchPosition(jest.fn());
  expect(Location.watchPositionAsync.mock.lastCall[0].accuracy).toBe(Location.Accuracy.High);
});

test('a fix keeps its own timestamp and accuracy', () => {
  const listener = jest.fn();
  expoLocationProvider.watchPosition(listener);
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { latitude: 39, longitude: 116, accuracy: 12 },
    timestamp: 5,
  });
  expect(listener).toHaveBeenCalledWith({ lat: 39, lng: 116, accuracyM: 12, takenAtMs: 5 });
});

test('a watch stopped before it has started is removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });
  expoLocationProvider.watchPosition(jest.fn())();
  await flushTasks();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('reverse geocoding passes WGS-84 and builds the address from its parts', async () => {
  Location.reverseGeocodeAsync.mockResolvedValue([
    { city: '北京市', district: '朝阳区', street: '建国路', streetNumber: null },
  ]);
  expect(await expoGeocoder.getAddress({ lat: 39.9075, lng: 116.3913 })).toBe('北京市朝阳区建国路');
  expect(Location.reverseGeocodeAsync).toHaveBeenCalledWith({
    latitude: 39.9075,
    longitude: 116.3913,
  });
});

test('a search returns its matches as coordinates', async () => {
  Location.geocodeAsync.mockResolvedValue([{ latitude: 31.2, longitude: 121.4 }]);
  expect(await expoGeocoder.searchAddress('外滩')).toEqual([{ lat: 31.2, lng: 121.4 }]);
});
