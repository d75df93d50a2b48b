/** Has the model answer a question, and lets through only what the facts support. */
import { join } from '@quarterjar/rules/advice/statements';
import { sentencesOf, supportedBy } from '../advice/fact-check.js';
import { amountsIn, inDigits, quoted } from '../advice/numbers.js';
import { workOut } from './answers.js';
import { distinct, figuresIn } from './labels.js';
import { CORRECTION, promptFor } from './prompt.js';
import { readQuestions } from './questions.js';
import { answerLeft } from './room.js';

const NO_ANSWER = 'I couldn’t answer that from your figures.';

const VERDICTS = {
  yes: /^yes\b(?!.*\b(?:can[’']?t|cannot|not) afford)/i,
  no: /^(?:no(?=[,.!])|not)\b(?!.*\bcan afford)/i,
};

const ownWords = (text) => quoted('From your message', text);

/** Whether a reply still gives the answer that code worked out. */
const agrees = (text, { verdict, keyCents } = {}) =>
  text !== '' &&
  (verdict === undefined || VERDICTS[verdict].test(text)) &&
  (keyCents === undefined || amountsIn(inDigits(text))[0] === keyCents);

/** The supported part of the model's reply, after one more try if it fell short. */
async function askModel({ gateways, settings }, messages, isSupported, answer) {
  const signal = AbortSignal.timeout(settings.SERVICE_TIMEOUT_MS);
  const complete = (...more) =>
    gateways.language.complete({
      messages: [...messages, ...more],
      maxTokens: 200,
      temperature: 0.2,
      signal,
    });

  const first = sentencesOf(await complete());
  if (first.every(isSupported) && agrees(first.join(' '), answer)) return first.join(' ');

  const second = await complete(
    { role: 'assistant', content: first.join(' ') || '…' },
    { role: 'user', content: CORRECTION },
  ).then(sentencesOf, () => []);
  return [second, first]
    .map((sentences) => sentences.filter(isSupported).join(' '))
    .find((text) => agrees(text, answer));
}

/** Resolves to the reply's `text` and its labelled `figures`. */
export async function writeReply(context, { summary, finding, thread, text }) {
  const turns = [...thread, { role: 'user', text }];
  const asked = turns.filter(({ role }) => role === 'user').map((turn) => inDigits(turn.text));
  // Earlier questions are answered afresh, so that a follow-up can't repeat a figure gone stale.
  const [answer, ...earlier] = readQuestions(asked, summary)
    .map((question) => workOut(summary, question))
    .reverse();

  const sections = {
    ...summary.sections,
    'The advice that the student is asking about': finding ? [finding.body] : [],
    'The correct answer to the last message': answer ? [answer] : [],
  };
  const sources = [
    join([answer, finding?.body]),
    join([...Object.values(summary.sections).flat(), ...earlier, ...asked.map(ownWords)]),
  ];

  const isSupported = supportedBy(join(sources));
  const worded = await askModel(context, promptFor(sections, turns), isSupported, answer);
  if (worded) return { text: worded, figures: figuresIn(worded, sources) };

  const plain = answer ?? join([NO_ANSWER, finding?.body ?? answerLeft(summary, {})]);
  return { text: plain.text, figures: distinct(plain.figures) };
}
