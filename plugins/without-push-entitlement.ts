import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications always adds. All reminders are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
