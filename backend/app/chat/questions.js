/** Reads what a question asks for, so that code can work out the answer. */
import { foldText } from '@quarterjar/rules/text';
import { parsePeriod } from './periods.js';
import { priceIn } from './prices.js';
import { parseSubject } from './subjects.js';

/** Patterns for each intent, in order of precedence. */
const INTENTS = Object.entries({
  afford: [
    /\bafford\b|\d too much\b/,
    /(?<!(?:what|where|when|how) )\b(?:can|could|should) i (?:still )?(?:buy|get|spend|go|swing|order|pay)\b/,
    /\b(?:enough|room) (?:money )?(?:for|to)\b|\b(?:ok|okay) to (?:buy|spend)\b/,
  ],
  owed: [/\bowes? me\b|\bowed\b/],
  mealPlan: [/\bmeal plan\b|\bdining dollars\b|\bswipes\b/],
  runway: [
    /\brunway\b|\b(?:until|till|through) finals\b|\brun out\b/,
    /\bmoney (?:going to )?last\b(?! week| month)/,
  ],
  bills: [/\bbills\b|\bsubscriptions\b/],
  cutBack: [/\bcut (?:back|down)\b|\bspend less\b|\b(?:how|where) (?:can|could|do) i save\b/],
  goals: [/\bgoals?\b|\bhave i saved\b/],
  onTrack: [/\bon track\b|\bhow am i doing\b|\bleft\b|\b(?:over|under) (?:my )?(?:budget|limit)\b/],
  biggest: [
    /\b(?:biggest|top) (?:category|expense|spending)/,
    /\bspend (?:the )?most on\b|\bwhere .*money go/,
  ],
  spent: [
    /\bhow much (?!does|is|would|will).*\b(?:spen[dt]|spending|went|go|goes|gone|cost|paid|pay|was|on|at)\b/,
    /\bwhat (?:did|have) i spen[dt]\b/,
    /\b(?:my|total) (?:\w+ )?(?:spending|total) (?:this|last|in|for|on)\b/,
  ],
});

function read(text, { today, merchants }) {
  const words = foldText(text);
  const parts = {
    intent: INTENTS.find(([, patterns]) => patterns.some((pattern) => pattern.test(words)))?.[0],
    subject: parseSubject(words, merchants),
    period: parsePeriod(words, today),
    price: priceIn(text),
    perWeek: /\b(?:a|per|each|every) week\b|\bweekly\b|\baverage\b/.test(words),
    nextWeek: words.includes('next week'),
  };
  return Object.fromEntries(Object.entries(parts).filter(([, part]) => part));
}

const FOLLOW_UP = /^\W*(?:and|(?:what|how) about|what if)\b/i;

/**
 * Reads each of a thread's questions as `{intent, subject, period, price, ...}`; any may be
 * missing. "And in November?" takes what it leaves out from the question before it.
 */
export function readQuestions(texts, summary) {
  const questions = [];
  for (const text of texts) {
    const parts = read(text, summary);
    const followsUp = FOLLOW_UP.test(text) && !parts.intent && Object.keys(parts).length > 0;
    questions.push(followsUp ? { ...questions.at(-1), ...parts } : parts);
  }
  return questions;
}
