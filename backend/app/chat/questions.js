/** Parses chat messages into structured questions, so that the server can compute the answer. */
import { isWant } from '@quarterjar/rules/advice/subjects';
import { foldText } from '@quarterjar/rules/text';
import { classifyIntent } from './intents.js';
import { getPreviousPeriod, parseFutureMonth, parsePeriods } from './periods.js';
import { parsePrice } from './prices.js';
import { parseSubject } from './subjects.js';

const WORD_REPLACEMENTS = new Map(
  Object.entries({
    aford: 'afford',
    affort: 'afford',
    avg: 'average',
    couple: '2',
    few: '3',
    hm: 'how much',
    mo: 'month',
    spnd: 'spend',
    til: 'until',
    wat: 'what',
    whatd: 'what did',
    wk: 'week',
  }),
);

const FOLLOW_UP = /^(?:(?:ok|okay) )?(?:and|(?:what|how) about|what if)\b/;
const PRICE_ONLY =
  /^(?:(?:its|it is|it costs|like|about|around|maybe) )*\d[\d ]*(?:dollars|bucks)?$/;
const OBJECT_PRONOUN = /(?<=\b(?:on|about) )(?:it|this|that)\b(?! week| month)/i;
const PREVIOUS_PERIOD = /\b(?:week|month|one) before\b|\bbefore that\b/;
const RATE_UNITS = {
  day: /\b(?:a|per|each|every) day\b|\bdaily\b/,
  month: /\b(?:a|per|each|every) month\b(?! ago)|\bmonthly\b/,
  week: /\b(?:a|per|each|every) week\b(?! ago)|\b(?:weekly|average|usually|normally)\b/,
};

/** A search-style message, such as "coffee last month?", is short and has no `SENTENCE_WORD`. */
const MAX_FRAGMENT_WORDS = 5;
const SENTENCE_WORD = /\b(?:i|im|you|is|are|any|how|where|why|sounds?|free|cheap|tips?|ideas?)\b/;

const normalizeText = (text) =>
  foldText(text)
    .replace(/^show (?:me )?/, 'whats ')
    .replace('couple of', 'couple')
    .split(' ')
    .map((word) => WORD_REPLACEMENTS.get(word) ?? word)
    .join(' ');

const isFragment = (text, { subject, period }) =>
  Boolean(subject?.matches || period) &&
  text.split(' ').length <= MAX_FRAGMENT_WORDS &&
  !SENTENCE_WORD.test(text);

/** Whether `text` contains `phrase` as whole words, ignoring case and punctuation. */
export const containsPhrase = (text, phrase) =>
  ` ${foldText(text)} `.includes(` ${foldText(phrase)} `);

const findGoalId = (text, goals = []) => goals.find(({ name }) => containsPhrase(text, name))?.id;

/** The fields that `message` states. Absent fields are omitted, so the result can be spread. */
function parseFields(message, text, { book, today, merchants }) {
  const [period, secondPeriod] = parsePeriods(text, today);
  const fields = {
    subject: parseSubject(text, merchants),
    period,
    secondPeriod,
    price: parsePrice(message),
    rateUnit: Object.keys(RATE_UNITS).find((unit) => RATE_UNITS[unit].test(text)),
    isNextWeek: text.includes('next week'),
    asksIfOver: /\btoo much\b|\b(?:me|go|be) over\b/.test(text),
    futureMonthStart: parseFutureMonth(text, today),
    goalId: !/\bspen[dt]/.test(text) && findGoalId(text, book.goals),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

function parseQuestion(message, previous, summary) {
  const text = normalizeText(message);
  const fields = parseFields(message, text, summary);
  const intent = classifyIntent(text, fields);
  if (intent) return { ...fields, intent };

  if (!fields.period && previous?.period?.from && PREVIOUS_PERIOD.test(text)) {
    return { ...previous, ...fields, period: getPreviousPeriod(previous.period, summary.today) };
  }
  if (FOLLOW_UP.test(text) && Object.keys(fields).length > 0) return { ...previous, ...fields };
  if (previous?.intent === 'afford' && PRICE_ONLY.test(text)) {
    return { ...previous, price: fields.price ?? parsePrice(message.replace(/\d/, '$$$&')) };
  }
  if (!isFragment(text, fields)) return fields;

  const isPartial = !(fields.subject && fields.period) && !/\bspen[dt]/.test(text);
  return { ...(isPartial && previous?.intent === 'total' && previous), ...fields, intent: 'total' };
}

/**
 * Parses the user's `messages`, oldest first, into `{intent, subject, period, price, ...}`. A
 * follow-up such as "And in November?" inherits its missing fields from the previous question.
 */
export function parseQuestions(messages, summary) {
  const questions = [];
  for (const message of messages) questions.push(parseQuestion(message, questions.at(-1), summary));
  return questions;
}

/** Replaces "on it" or "about this" in `message` with the category of an overspend `finding`. */
export function resolvePronoun(message, finding) {
  const isAboutCategory =
    finding?.kind === 'overspend' && finding.topic !== 'meal_plan' && isWant(finding);
  return isAboutCategory ? message.replace(OBJECT_PRONOUN, finding.category) : message;
}
