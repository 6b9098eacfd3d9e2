import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { androidStorage, iosStorage } from './async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const LARGE_VALUE = '停车'.repeat(1_500_000);
const listStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');

beforeEach(() => AsyncStorage.clear());

describe.each([
  ['iOS', iosStorage],
  ['Android', androidStorage],
])('on %s', (_, storage) => {
  test('a missing key reads as null', async () => {
    expect(await storage.readValue('key')).toBeNull();
  });

  test('a value of three million characters reads back whole', async () => {
    await storage.writeValue('key', LARGE_VALUE);
    expect((await storage.readValue('key')) === LARGE_VALUE).toBe(true);
  });
});

test('iOS stores a large value under one key', async () => {
  await iosStorage.writeValue('key', LARGE_VALUE);
  expect(await AsyncStorage.getAllKeys()).toEqual(['key']);
});

test('Android stores no value over 2 MB', async () => {
  await androidStorage.writeValue('key', LARGE_VALUE);
  const sizes = (await listStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
});

test('Android writes all chunks in one transaction', async () => {
  await androidStorage.writeValue('key', LARGE_VALUE);
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

test('Android does not split a surrogate pair', async () => {
  await androidStorage.writeValue('key', `a${'𠮷'.repeat(300_000)}`);
  expect((await listStoredValues()).map((value) => value.isWellFormed())).toEqual([
    true,
    true,
    true,
  ]);
});

test('Android keeps nothing of a longer previous value', async () => {
  await androidStorage.writeValue('key', LARGE_VALUE);
  await androidStorage.writeValue('key', '[]');
  expect((await listStoredValues()).filter(Boolean)).toEqual(['1', '[]']);
});
