/** Holds a model's words to the statement that it was given. */
import { convertNumberWords, numbersIn } from './numbers.js';

const MAX_REPLY_LENGTH = 2000;

const sentenceSplitter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Code, markup, links and broken characters have no place in a sentence of advice. */
const JUNK = /[{}[\]<>|\\\p{Cc}\p{Cs}\uFFFD]|https?:|www\./u;

const VAGUE_AMOUNT = /\b(?:hundreds|thousands|millions|(?:a|few|couple(?: of)?) grand)\b/i;

const CUTS_A_NEED =
  /\b(?:cut(?:ting)?|skip(?:ping)?|reduc(?:e|ing)|trim(?:ming)?|stop(?:ping)?|(?:spend|pay|buy)(?:ing)? (?:less|fewer))(?: (?:back|down|on|for|your|the|some|paying|buying|taking|spending))* (?:rent|tuition|medic\w+|meds|prescriptions?|grocer\w+|health\w*|housing|education)\b/i;

const SCOLDS =
  /\b(?:irresponsib|reckless|careless|wast(?:e|ing)|a?shame|foolish|lazy|should(?:n[’']t| not)? have\b|bad with money|out of control)/i;

/** A reply's sentences, without Markdown, repeats, or a last one that the token limit cut off. */
export function sentencesOf(reply) {
  const plain = reply
    .replace(/<think>.*?(?:<\/think>|$)/gs, '')
    .slice(0, MAX_REPLY_LENGTH)
    .replace(/^[ \t]*(?:[-•#>]+|\d+[.)]) |[*_`\p{Cf}]/gmu, '');
  const sentences = [...sentenceSplitter.segment(plain)]
    .map(({ segment }) => segment.replace(/\s+/g, ' ').trim())
    .filter((sentence) => /\p{L}{2}/u.test(sentence));
  if (sentences.length > 1 && !/[.!?]\W*$/.test(sentences.at(-1))) sentences.pop();
  return [...new Set(sentences)];
}

/**
 * Returns a test of one sentence. Its dollar figures must be among the source's labelled ones, and
 * its other numbers somewhere in the source, since "you spent 412" misleads without any "$".
 */
export function supportedBy(source) {
  const amounts = new Set(source.figures.map(({ cents }) => Math.abs(cents)));
  // "One" is as often a pronoun as a count.
  const others = numbersIn(`1 ${source.text.replace(/\btwo\b/gi, '2')}`);
  const isKnown = ({ kind, cents }) =>
    (kind !== 'percent' && amounts.has(cents)) ||
    (kind !== 'money' && others.some((other) => other.kind === kind && other.cents === cents));

  return (sentence) =>
    ![JUNK, VAGUE_AMOUNT, CUTS_A_NEED, SCOLDS].some((pattern) => pattern.test(sentence)) &&
    numbersIn(convertNumberWords(sentence)).every(isKnown);
}
