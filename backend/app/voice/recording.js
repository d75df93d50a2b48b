/** Checks an upload by its contents, since its name and declared type may say anything. */
import { MAX_RECORDING_SECONDS } from '@quarterjar/rules/voice';
import { parseBuffer } from 'music-metadata';
import { invalid, tooLarge } from '../core/errors.js';

// A recorder takes a moment to stop.
const SPARE_SECONDS = 5;

const FORMATS = [
  { container: /m4a|mp4|iso[m\d]/i, extension: 'm4a', type: 'audio/mp4' },
  { container: /webm/i, extension: 'webm', type: 'audio/webm' },
  { container: /ogg/i, extension: 'ogg', type: 'audio/ogg' },
  { container: /wave/i, extension: 'wav', type: 'audio/wav' },
  { container: /^mpeg/i, extension: 'mp3', type: 'audio/mpeg' },
];

/** Returns `{bytes, extension, type}`, or refuses. A browser's WebM does not state its length. */
export async function checkRecording(bytes) {
  const { format } = await parseBuffer(bytes, undefined, { skipCovers: true }).catch(() => ({}));
  const known =
    format?.hasAudio && FORMATS.find(({ container }) => container.test(format.container));
  if (!known)
    throw invalid('audio', 'That file isn’t a recording. Send M4A, WebM, Ogg, WAV or MP3.');
  if (format.duration > MAX_RECORDING_SECONDS + SPARE_SECONDS) {
    throw tooLarge(`A recording can be at most ${MAX_RECORDING_SECONDS} seconds.`);
  }
  return { bytes, extension: known.extension, type: known.type };
}
