/** The microphone is refused, unless a test says otherwise and hands in a recorder. */
export * from 'expo-audio/build/RecordingConstants';

const refused = async () => ({ granted: false, canAskAgain: false });

export const getRecordingPermissionsAsync = jest.fn(refused);
export const requestRecordingPermissionsAsync = jest.fn(refused);
export const setAudioModeAsync = jest.fn(async () => {});
export const useAudioRecorder = jest.fn();
