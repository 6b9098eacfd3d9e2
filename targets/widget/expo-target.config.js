const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'ParkstubWidget',
  displayName: config.name,
  // StatusStore.swift derives the App Group from this suffix.
  bundleIdentifier: '.widget',
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ['SwiftUI', 'WidgetKit', 'ActivityKit'],
  colors: config.extra.widgetColors,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
