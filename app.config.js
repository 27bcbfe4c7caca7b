const APP_ID = 'br.com.esquadro.app';
const NAVY = '#1E2A38';

module.exports = {
  name: 'Esquadro',
  slug: 'esquadro',
  scheme: 'esquadro',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: { 'pt-BR': require('./locales/pt-BR/native.json') },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: NAVY,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'Esquadro uses the camera to photograph the rooms that you measure.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Esquadro uses the photos that you choose for notes and for your logo.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Esquadro uses Bluetooth to read your laser meter.',
      },
    ],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    './plugins/withAndroidBackupRules',
    './plugins/withSingleTopLaunchMode',
  ],
};
