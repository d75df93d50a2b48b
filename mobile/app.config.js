// dev/ is a second Expo root with this same config, so paths have to work from both folders.
const asset = (name) => `../mobile/assets/${name}`;

const SUN = '#FFDE1A';
const APP_ID = 'app.quarterjar';

const cameraPermission = 'Quarterjar uses the camera to read the receipts that you scan.';
const microphonePermission = 'Quarterjar uses the microphone to log the purchases that you say.';
const photosPermission = 'Quarterjar reads only the receipt photos that you choose.';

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
    adaptiveIcon: { foregroundImage: asset('jar.png'), backgroundColor: SUN },
  },
  web: { favicon: asset('icon.png') },
  plugins: [
    ['expo-splash-screen', { image: asset('jar.png'), imageWidth: 280, backgroundColor: SUN }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    'expo-background-task',
    'expo-notifications',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};
