/** Opens the app's page in the phone's Settings, where a denied permission can be turned on. */
export { openSettings } from 'expo-linking';
