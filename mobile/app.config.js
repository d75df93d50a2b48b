import configPlugins from 'expo/config-plugins.js';

// dev/ is a second Expo root with this same config, so paths have to work from both folders.
const asset = (name) => `../mobile/assets/${name}`;

const SUN = '#FFDE1A';
const LEAF = '#2E7D32';
const APP_ID = 'app.quarterjar';

const cameraPermission = 'Quarterjar uses the camera to read the receipts that you scan.';
const microphonePermission = 'Quarterjar uses the microphone to log the purchases that you say.';
const photosPermission = 'Quarterjar reads only the receipt photos that you choose.';

/** Notifications are all local, so the push entitlement that their library adds is not needed. */
const withoutPush = (config) =>
  configPlugins.withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });

export default {
  name: 'Quarterjar',
  slug: 'quarterjar',
  scheme: 'quarterjar',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: asset('jar.png'), backgroundColor: SUN },
  },
  web: { favicon: asset('icon.png') },
  plugins: [
    // Listed first, so that it runs last.
    withoutPush,
    ['expo-splash-screen', { image: asset('jar.png'), imageWidth: 280, backgroundColor: SUN }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    'expo-background-task',
    ['expo-notifications', { icon: asset('notification-icon.png'), color: LEAF }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
