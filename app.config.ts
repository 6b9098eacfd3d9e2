// Lets this file import the TypeScript theme, translations and plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { type Colors, DARK_COLORS, GRADIENTS, LIGHT_COLORS } from './constants/theme';
import { en, type Translation } from './locales/en';
import { zhHans } from './locales/zh-hans';
import { version } from './package.json';

// docs/device-build.md describes these settings.
const bundleId = process.env.PARKSTUB_BUNDLE_ID || 'app.parkstub';
const appleTeamId = process.env.PARKSTUB_APPLE_TEAM_ID;
const isCarPlayEnabled = process.env.PARKSTUB_CARPLAY === '1';
const iosGoogleMapsApiKey = process.env.PARKSTUB_IOS_MAPS_KEY;
const androidGoogleMapsApiKey = process.env.PARKSTUB_ANDROID_MAPS_KEY;

function getNativeStrings({ appName, permissionPrompts }: Translation): Record<string, object> {
  return {
    ios: {
      CFBundleDisplayName: appName,
      NSLocationWhenInUseUsageDescription: permissionPrompts.whenInUse,
      NSLocationAlwaysAndWhenInUseUsageDescription: permissionPrompts.always,
      NSLocationAlwaysUsageDescription: permissionPrompts.always,
      NSMotionUsageDescription: permissionPrompts.motion,
    },
    android: { app_name: appName },
  };
}

/** The `theme` prefix keeps the asset names from colliding with SwiftUI's, such as `primary`. */
function getWidgetColors(): Record<string, string | { light: string; dark: string }> {
  const getThemedColor = (name: keyof Colors): { light: string; dark: string } => ({
    light: LIGHT_COLORS[name],
    dark: DARK_COLORS[name],
  });
  const gradientColors = Object.entries(GRADIENTS).flatMap(([phase, [start, end]]) => [
    [`${phase}Start`, start],
    [`${phase}End`, end],
  ]);
  return {
    ...Object.fromEntries(gradientColors),
    themeSurface: getThemedColor('surface'),
    themeText: getThemedColor('text'),
    themeSecondaryText: getThemedColor('secondaryText'),
    themePrimary: getThemedColor('primary'),
    themeOnPrimary: getThemedColor('onPrimary'),
    // The Dynamic Island is black in both themes.
    islandTint: DARK_COLORS.primary,
    islandWarning: DARK_COLORS.warning,
  };
}

const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: en.appName,
  slug: 'parkstub',
  scheme: 'parkstub',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: getNativeStrings(en), 'zh-Hans': getNativeStrings(zhHans) },
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId,
    deploymentTarget: '17.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${bundleId}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      NSSupportsLiveActivities: true,
      // Includes the history in device backups, so that a new phone keeps it.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: bundleId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GRADIENTS.free[1],
    },
    // Without one of these, Android delays reminders. The first covers Android 12, the second 13+.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // A plugin's changes are applied after those of the plugins listed below it.
  plugins: [
    './plugins/without-push-entitlement.ts',
    ...(isCarPlayEnabled ? ['./plugins/with-carplay.ts'] : []),
    './plugins/with-storage-size.ts',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@bacons/apple-targets',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissionPrompts.whenInUse,
        locationAlwaysAndWhenInUsePermission: en.permissionPrompts.always,
        locationAlwaysPermission: en.permissionPrompts.always,
        // The library links Core Motion, and App Store Connect rejects an upload without this text.
        motionUsagePermission: en.permissionPrompts.motion,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  experiments: { reactCompiler: true, inlineModules: { watchedDirectories: ['native'] } },
  extra: {
    hasGoogleMapsKey: { ios: !!iosGoogleMapsApiKey, android: !!androidGoogleMapsApiKey },
    widgetColors: getWidgetColors(),
  },
};

export default config;
