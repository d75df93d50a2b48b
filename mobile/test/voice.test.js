/** The Voice screen with a mock recorder that throws where expo-audio's native recorder does. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { aStudent, openApp, sees, tap } from './support/app';
import { setAppState } from './support/device';
import { server } from './support/server';

const DRAFT = {
  merchant: 'Philz',
  amount: 19.99,
  category: 'drink',
  items: [],
  transcript: 'Philz, 1999.',
};
const recording = new File(Paths.cache, 'recording.m4a');

let recorderStatus;

function mockRecorder() {
  recorderStatus = { isRecording: true, durationMillis: 2000, metering: -20 };
  let released = false;
  const recorder = {
    uri: null,
    async prepareToRecordAsync() {
      recording.write('sound');
      recorder.uri = recording.uri;
    },
    record() {
      const [mode] = Audio.setAudioModeAsync.mock.lastCall;
      if (!mode.allowsRecording || !mode.playsInSilentMode)
        throw new Error('Recording is disabled');
    },
    getStatus() {
      if (released) throw new Error('The recorder was released');
      return recorderStatus;
    },
    stop: async () => {},
  };
  Audio.useAudioRecorder.mockImplementation(function useAudioRecorder() {
    useEffect(() => () => (released = true), []);
    return recorder;
  });
}

async function openVoice({ granted }) {
  mockRecorder();
  Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });
  server.routes['POST /ai/parse-voice'] = () => DRAFT;
  await openApp(aStudent());
  await tap('Add a purchase');
  await tap(/Speak/);
}

async function startRecording() {
  const button = await screen.findByRole('button', { name: 'Hold to record', disabled: false });
  await act(async () => fireEvent(button, 'pressIn'));
  await sees('0:02 of 0:30');
  return button;
}

const listUploads = () => server.requests.filter(({ route }) => route === 'POST /ai/parse-voice');

async function recordPurchase() {
  await openVoice({ granted: true });
  fireEvent(await startRecording(), 'pressOut');
  await screen.findByDisplayValue('19.99');
}

test('a recording is uploaded as an M4A file part', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await recordPurchase();

  expect(Audio.useAudioRecorder.mock.lastCall[0]).toMatchObject({ extension: '.m4a' });
  expect(append).toHaveBeenCalledWith('audio', {
    uri: recording.uri,
    name: 'audio',
    type: 'audio/mp4',
  });
});

test('the audio file is deleted after the upload', async () => {
  await recordPurchase();

  expect(recording.exists).toBe(false);
});

test('recording mode is disabled after a recording', async () => {
  await recordPurchase();

  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

test('a recording that the system pauses is uploaded', async () => {
  await openVoice({ granted: true });
  await startRecording();
  recorderStatus.isRecording = false;

  await waitFor(() => expect(listUploads()).toHaveLength(1));
});

test('closing the screen while recording deletes the audio unsent', async () => {
  await openVoice({ granted: true });
  await startRecording();
  expect(recording.exists).toBe(true);
  await tap('Close');

  await waitFor(() => expect(recording.exists).toBe(false));
  expect(listUploads()).toEqual([]);
});

test('permission granted in Settings takes effect when the app returns to the foreground', async () => {
  await openVoice({ granted: false });
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  await setAppState('active');
  await sees('Hold to record');
});
