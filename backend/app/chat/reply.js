/** Has the model answer a question, and lets through only what the facts support. */
import { join } from '@quarterjar/rules/advice/statements';
import { sentencesOf, supportedBy } from '../advice/fact-check.js';
import { amountsIn, convertNumberWords, quoted } from '../advice/numbers.js';
import { answerStatus } from './allowance.js';
import { computeAnswer } from './answers.js';
import { distinct, figuresIn } from './labels.js';
import { isEcho, promptFor } from './prompt.js';
import { containsPhrase, parseQuestions, resolvePronoun } from './questions.js';

const MAX_SENTENCES = 6;
const NO_ANSWER = 'I couldn’t answer that from your figures.';

const VERDICTS = {
  yes: /^yes\b(?!.*\b(?:can[’']?t|cannot|not) afford)/i,
  no: /^(?:no(?=[,.!])|not)\b(?!.*\bcan afford)/i,
};

/** Whether the model's `text` preserves the computed `answer`, if there is one. */
function matchesAnswer(text, answer) {
  if (!text || !answer) return Boolean(text);
  if (answer.verdict && !VERDICTS[answer.verdict].test(text)) return false;

  const normalized = convertNumberWords(text);
  if (answer.keyword && !containsPhrase(normalized, answer.keyword)) return false;

  const amounts = amountsIn(normalized);
  if ('keyCents' in answer) return amounts[0] === answer.keyCents;
  return amounts.length === 0 || answer.figures.some(({ cents }) => amounts.includes(cents));
}

/** The supported part of the model's reply, after one more try if it fell short. */
async function askModel({ gateways, settings }, turn, facts) {
  const signal = AbortSignal.timeout(settings.SERVICE_TIMEOUT_MS);
  const isSupported = supportedBy(facts);

  async function attempt(isSecondTry) {
    const messages = promptFor(turn, { isSecondTry });
    const request = { messages, maxTokens: 150, temperature: 0.2, signal };
    const said = sentencesOf(await gateways.language.complete(request)).slice(0, MAX_SENTENCES);
    const kept = said.filter((sentence) => isSupported(sentence) && !isEcho(sentence));
    const text = kept.join(' ');
    return matchesAnswer(text, turn.answer) ? { text, isWhole: kept.length === said.length } : {};
  }

  const first = await attempt(false);
  if (first.isWhole) return first.text;
  const second = await attempt(true).catch(() => first);
  return second.text ?? first.text;
}

/** Resolves to the reply's `text` and its labelled `figures`. */
export async function writeReply(context, turn) {
  const { summary, finding, thread, text } = turn;
  const earlierMessages = thread
    .filter(({ role }) => role === 'user')
    .map((message) => message.text);
  const messages = [...earlierMessages, resolvePronoun(text, finding)].map(convertNumberWords);
  // Earlier questions are answered afresh, so that a follow-up can't repeat a figure gone stale.
  const [answer, ...earlier] = parseQuestions(messages, summary)
    .map((question) => computeAnswer(summary, question))
    .reverse();

  const ownWords = messages.map((question) => quoted('From your message', question));
  const sources = [
    join([answer, finding?.body]),
    join([...Object.values(summary.sections).flat(), ...earlier, ...ownWords]),
  ];
  const worded = await askModel(context, { ...turn, answer }, join(sources));
  if (worded) return { text: worded, figures: figuresIn(worded, sources) };

  const plain = answer ?? join([NO_ANSWER, finding?.body ?? answerStatus(summary)]);
  return { text: plain.text, figures: distinct(plain.figures) };
}
