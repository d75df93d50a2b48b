/** One recording from the microphone: M4A on a phone, WebM in a browser. */
import { MAX_RECORDING_SECONDS } from '@quarterjar/rules/voice';
import { RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { discardFile } from './localFiles';

// The low-quality preset would record AMR on Android, which speech servers don't take.
export const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const SAMPLE_MS = 80;
const SILENT_DB = -160;

const nextSample = () => new Promise((resolve) => setTimeout(resolve, SAMPLE_MS));

/**
 * Records until `signal` aborts or time runs out, and resolves to `{uri, ms, levels}`. `levels` has
 * the loudness of each moment in decibels, with 0 the loudest. `onProgress` gets those two so far.
 */
export async function record(recorder, signal, onProgress) {
  let progress = { ms: 0, levels: [] };
  let unfinishedUri;
  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // Without options here, iOS would write every recording to the same file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    // A phone releases the recorder when its screen closes, and every later call to it throws.
    unfinishedUri = recorder.uri;
    recorder.record();

    while (!signal.aborted && progress.ms < MAX_RECORDING_SECONDS * 1000) {
      await nextSample();
      const { durationMillis, metering, isRecording } = recorder.getStatus();
      progress = { ms: durationMillis, levels: [...progress.levels, metering ?? SILENT_DB] };
      onProgress(progress);
      // iOS pauses the recorder for a call, an alarm or Siri, and does not resume it afterward.
      if (!isRecording) break;
    }
    await recorder.stop();
    return { ...progress, uri: recorder.uri };
  } catch (error) {
    if (unfinishedUri) discardFile(unfinishedUri);
    throw error;
  } finally {
    await setAudioModeAsync({ allowsRecording: false });
  }
}
