const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

// AsyncStorage on Android holds 6 MB by default; the cache alone has a 32 MB budget.
const STORAGE_SIZE_MB = 64;

module.exports = config =>
  withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
