/** Has the model reword findings. Whatever goes wrong, a finding's own sentence stands. */
import { ServiceError } from '../../lib/service-error.js';
import { loggable } from '../core/errors.js';
import { sentencesOf, supportedBy } from './fact-check.js';
import { amountsIn, convertNumberWords } from './numbers.js';
import { withoutSecrets } from './privacy.js';

const TIMEOUT_MS = 10_000;

/** A period and a space, except after an abbreviation in a name such as "Mr. Pickle's". */
const SENTENCE_BOUNDARY = /(?<=\.)(?<!\b(?:[A-Z]|Mrs?|Dr|St|Jr|Bros|Co)\.) /;

/** Small models follow an example far better than they follow instructions. */
const LESSON = [
  {
    role: 'system',
    content: `Reword each note from a budgeting app for the college student it is about, briefly and warmly.
Keep every dollar amount exactly as written, in the same order and with the same meaning.
Add no numbers and no advice of your own. Never scold.`,
  },
  { role: 'user', content: 'Note: Since May 3, 9 rides came to $108.' },
  { role: 'assistant', content: 'Your 9 rides since May 3 added up to $108.' },
];

/** Words that give an amount its meaning. "$20 over" and "$20 a week" must not turn into others. */
const SENSES = [
  /\b(?:over|above|past|exceed\w*)\b/i,
  /\b(?:under|below|within|inside)\b/i,
  /\bahead\b/i,
  /\bbehind\b/i,
  /\b(?:(?:a|per|each|every) day|daily)\b/i,
  /\b(?:(?:a|per|each|every) week|weekly(?! limit| budget))\b/i,
  /\bmonth/i,
  /\b(?:year|annual)/i,
];

/** The same amounts in the same order: two true figures that changed places would be false. */
function isFaithful(sentences, body) {
  const text = sentences.join(' ');
  const growth = text.length / body.text.length;
  return (
    /[.!]$/.test(text) &&
    growth >= 0.5 &&
    growth <= 2 &&
    sentences.every(supportedBy(body)) &&
    SENSES.every((sense) => sense.test(body.text) || !sense.test(text)) &&
    String(amountsIn(convertNumberWords(text))) === String(amountsIn(body.text))
  );
}

/** The model words what happened. The step that follows is kept, since small models garble it. */
async function rewordFinding(language, { body }, signal) {
  const [opening] = body.text.split(SENTENCE_BOUNDARY);
  const reply = await language.complete({
    messages: [...LESSON, { role: 'user', content: `Note: ${withoutSecrets(opening)}` }],
    maxTokens: 60,
    temperature: 0.3,
    signal,
  });
  const sentences = sentencesOf(reply);
  return isFaithful(sentences, { ...body, text: opening })
    ? sentences.join(' ') + body.text.slice(opening.length)
    : body.text;
}

/**
 * A text for each finding. They are asked for one at a time, the most important first, because a
 * small model server works through its queue even after we have stopped waiting.
 */
export async function wordFindings({ gateways: { language }, log }, findings) {
  const texts = findings.map(({ body }) => body.text);
  if (!language) return texts;

  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    for (const [index, finding] of findings.entries()) {
      texts[index] = await rewordFinding(language, finding, signal);
    }
  } catch (error) {
    if (!(error instanceof ServiceError)) throw error;
    log.warn(loggable(error), 'some recommendations keep their plain wording');
  }
  return texts;
}
