// Expo's default, singleTask, closes the activities above the app when it returns to the foreground.
// That cancels a Play purchase whose buyer left to approve it in a banking app.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function setLaunchMode(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  activity.$['android:launchMode'] = 'singleTop';
  return config;
}

module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, setLaunchMode);
};
