/** What a student said, without what Whisper adds. */

// More than a fast talker fits into a recording. Whisper can repeat itself without end.
const MAX_LENGTH = 800;

// Whisper spells what it has just read. There is no price here, because it may echo this on noise.
const VOCABULARY =
  "Purchases: a latte, mocha, matcha, boba or burrito at a cafe, Starbucks, Peet's, Philz, Sharetea, " +
  "Chipotle, In-N-Out, Chick-fil-A, Raising Cane's or Wingstop. Groceries at Trader Joe's, Ralphs or Vons. Lyft.";

// "[BLANK_AUDIO]", "(wind blowing)", "*coughs*"
const SOUND_NOTES = /\[[^\]\d]*\]|\([^)\d]*\)|\*[a-z ]+\*|♪/gi;
// It learned from subtitles, and fills a silence with the way that videos end.
const FILLED_SILENCE = /^\W*(?:(?:you|bye|thank you|thanks)(?: for watching)?\b\W*)*$/i;

/** The words in a recording, or "" when nothing was said. */
export async function transcribe(speech, recording) {
  const heard = await speech.transcribe({ ...recording, prompt: VOCABULARY });
  const text = heard.slice(0, MAX_LENGTH).replace(SOUND_NOTES, ' ').replace(/\s+/g, ' ').trim();
  return FILLED_SILENCE.test(text) ? '' : text;
}
