import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit, which a long history and its backup would exceed. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => !('key' in item && item.key === PROPERTY_KEY)),
      { type: 'property', key: PROPERTY_KEY, value: '64' },
    ];
    return modConfig;
  });

export default withStorageSize;
