/** The logic of the Voice screen: record, check that something was said, and send it. */
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { discardFile } from '../services/localFiles';
import { record, RECORDING_OPTIONS } from '../services/microphone';
import { useCapture } from './capture';
import { usePermission } from './permission';

const SHORTEST_MS = 600;
const QUIETEST_SPEECH_DB = -55;

const HINTS = {
  slip: 'Keep holding the button while you talk.',
  silence: 'We didn’t hear anything. Try again a little closer.',
  busy: 'The microphone isn’t available. Is another app using it?',
};

function faultOf({ ms, levels }) {
  if (ms < SHORTEST_MS) return 'slip';
  return Math.max(...levels) < QUIETEST_SPEECH_DB ? 'silence' : null;
}

export function useVoiceCapture(onDraft) {
  const granted = usePermission(requestRecordingPermissionsAsync, getRecordingPermissionsAsync);
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progress, setProgress] = useState(null);
  const [hint, setHint] = useState(null);
  const stopController = useRef(null);
  const uploadedUri = useRef(null);

  function showHint(name) {
    setHint(HINTS[name]);
    AccessibilityInfo.announceForAccessibility(HINTS[name]);
  }

  const capture = useCapture('voice', (draft) =>
    draft.transcript ? onDraft(draft) : showHint('silence'),
  );

  useEffect(
    () => () => {
      stopController.current?.abort();
      stopController.current = null;
      if (uploadedUri.current) discardFile(uploadedUri.current);
    },
    [],
  );

  /** The file at `uri` is kept for a retry, and deleted on the next upload or on unmount. */
  function uploadRecording(uri) {
    if (uploadedUri.current) discardFile(uploadedUri.current);
    uploadedUri.current = uri;
    capture.read(uri);
  }

  async function start() {
    if (stopController.current) return;
    stopController.current = new AbortController();
    Haptics.impactAsync();
    setHint(null);
    setProgress({ ms: 0, levels: [] });

    const recording = await record(recorder, stopController.current.signal, setProgress).catch(
      () => null,
    );
    const screenClosed = !stopController.current;
    stopController.current = null;
    setProgress(null);

    const fault = recording ? faultOf(recording) : 'busy';
    if (!fault && !screenClosed) return uploadRecording(recording.uri);
    if (recording) discardFile(recording.uri);
    if (!screenClosed) showHint(fault);
  }

  return { granted, progress, hint, capture, start, stop: () => stopController.current?.abort() };
}
