import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// AsyncStorage's default on Android is 6 MB, which a few seasons of drawings exceed.
const DATABASE_LIMIT_MB = 2048;

const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return gradleConfig;
  });

// Expo loads a plugin from its module's default export.
export default withStorageLimit;
