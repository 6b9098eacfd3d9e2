import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlay',
  UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).CarPlaySceneDelegate',
};

/** Extends the scene manifest that expo-build-properties creates, so it must be listed before it. */
const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const manifest = modConfig.modResults.UIApplicationSceneManifest as {
      UISceneConfigurations: object;
    };
    modConfig.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        ...manifest.UISceneConfigurations,
        CPTemplateApplicationSceneSessionRoleApplication: [CARPLAY_SCENE],
      },
    };
    return modConfig;
  });

const withCarPlay: ConfigPlugin = (config) =>
  withEntitlementsPlist(withCarPlayScene(config), (modConfig) => {
    modConfig.modResults['com.apple.developer.carplay-parking'] = true;
    return modConfig;
  });

export default withCarPlay;
