const { AndroidConfig } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise, which many years of receipts would fill. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '50' }],
  'withStorageRoom',
);
