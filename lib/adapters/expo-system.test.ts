import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { expoSystem } from './expo-system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['zh', 'en'], 'zh-Hans'],
  [['en', 'zh'], 'en'],
  [['ja', 'zh'], 'zh-Hans'],
  [['fr'], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  expect(expoSystem.getLanguage()).toBe(expectedLanguage);
});

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s reports isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  expoSystem.addForegroundListener(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(isForeground);
});
