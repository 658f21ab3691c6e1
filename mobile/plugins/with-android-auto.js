const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The library asks for these for its voice and telemetry features, which the app does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

// Its manifest for points of interest leaves out what its own map template needs.
const MAP_PERMISSIONS = ['androidx.car.app.NAVIGATION_TEMPLATES', 'androidx.car.app.ACCESS_SURFACE'];

// Without the library's prefix, since its own gradle.properties would win over the prefixed name.
const CATEGORY_PROPERTY = 'androidAutoAppCategory';

/**
 * Declares the app to Android Auto as a point-of-interest app. As a navigation app, the library's default,
 * it would be offered its own Navigate requests.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidAuto(config) {
  const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;
  const permitted = withBlockedPermissions(withPermissions(config, MAP_PERMISSIONS), UNUSED_PERMISSIONS);
  return withGradleProperties(permitted, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      CATEGORY_PROPERTY,
      'poi',
    );
    return gradle;
  });
};
