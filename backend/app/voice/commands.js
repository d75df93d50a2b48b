/** From a recording to a draft. The audio stays in memory for the request and is never stored. */
import { RECORDINGS_PER_DAY } from '@quarterjar/rules/voice';
import { draftFrom } from '../capture/draft.js';
import { defineDailyLimit } from '../core/limits.js';
import { recentMerchants } from './queries.js';
import { readSpokenPurchase } from './reader/index.js';
import { checkRecording } from './recording.js';
import { transcribe } from './transcript.js';

const dailyRecordings = defineDailyLimit({
  name: 'voice',
  points: RECORDINGS_PER_DAY,
  message: `That’s today’s ${RECORDINGS_PER_DAY} recordings. You can still add purchases by hand.`,
});

export async function parseVoice(context, student, bytes) {
  const recording = await checkRecording(bytes);
  await dailyRecordings.take(context, student);
  const [transcript, ownMerchants] = await Promise.all([
    transcribe(context.gateways.speech, recording),
    recentMerchants(context.db, student),
  ]);
  const reading = readSpokenPurchase(transcript, { today: student.today, ownMerchants });
  return draftFrom(context, student, reading);
}
