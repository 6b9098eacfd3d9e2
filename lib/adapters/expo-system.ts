import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { System } from '@/lib/services/system';

export const expoSystem: System = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  appVersion: Constants.expoConfig?.version ?? '',
  createId: () => randomUUID(),

  getLanguage() {
    const locale = getLocales().find(({ languageCode }) => /^(en|zh)$/.test(languageCode ?? ''));
    return locale?.languageCode === 'zh' ? 'zh-Hans' : 'en';
  },

  // `inactive` counts as foreground: iOS reports it for a permission dialog or Control Center.
  isForeground: () => AppState.currentState !== 'background',

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),

  addLinkListener(listener) {
    const subscription = Linking.addEventListener('url', () => listener());
    return () => subscription.remove();
  },

  logError: (message, cause) => console.warn(message, cause),
};
