/** What a student said, without what Whisper adds. */

// Twice what the fastest talker fits into a recording. Whisper can repeat itself without end.
const MAX_LENGTH = 1500;

// "[BLANK_AUDIO]", "(wind blowing)", "*coughs*"
const SOUND_NOTES = /\[[^\]\d]*\]|\([^)\d]*\)|\*[a-z ]+\*|♪/gi;
// It learned from subtitles, and fills a silence with the way that videos end.
const FILLED_SILENCE = /^\W*(?:(?:you|bye|thank you|thanks)(?: for watching)?\b\W*)*$/i;

/** The words in a recording, or "" when nothing was said. */
export async function transcribe(speech, recording) {
  const heard = await speech.transcribe(recording);
  const text = heard.slice(0, MAX_LENGTH).replace(SOUND_NOTES, ' ').replace(/\s+/g, ' ').trim();
  return FILLED_SILENCE.test(text) ? '' : text;
}
