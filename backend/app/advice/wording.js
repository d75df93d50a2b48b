/** Has the model reword a finding. Whatever goes wrong, the finding's own sentence stands. */
import { ServiceError } from '../../lib/service-error.js';
import { loggable } from '../core/errors.js';
import { sentencesOf, supportedBy } from './fact-check.js';
import { amountsIn, inDigits } from './numbers.js';
import { withoutSecrets } from './privacy.js';

const PATIENCE_MS = 10_000;
const MAX_GROWTH = 1.5;

const INSTRUCTIONS = `You reword notes from a budgeting app for the college student they are about.
Reply with the reworded note only: two or three short, warm sentences that speak to "you".
Keep every dollar amount exactly as written, in the same order and with the same meaning.
Add no numbers and no advice of your own. Never scold.`;

/** The same amounts in the same order: two true figures that changed places would be false. */
function isFaithful(sentences, body) {
  const text = sentences.join(' ');
  return (
    text.length <= body.text.length * MAX_GROWTH &&
    text.length >= body.text.length / 3 &&
    sentences.every(supportedBy(body)) &&
    String(amountsIn(inDigits(text))) === String(amountsIn(body.text))
  );
}

export async function wordFinding({ gateways, log }, { body }) {
  if (!gateways.language) return body.text;
  try {
    const reply = await gateways.language.complete({
      messages: [
        { role: 'system', content: INSTRUCTIONS },
        { role: 'user', content: `Note: ${withoutSecrets(body.text)}` },
      ],
      maxTokens: 120,
      temperature: 0.3,
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    const sentences = sentencesOf(reply);
    return isFaithful(sentences, body) ? sentences.join(' ') : body.text;
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    log.warn(loggable(error), 'a recommendation keeps its plain wording');
    return body.text;
  }
}
