/**
 * Splits a transcript into words. A word has its `text` as written, the `gap` before it, a plain
 * `key` for matching, and `proper` when it has a capital that no sentence start explains.
 */
import { foldText } from '@quarterjar/rules/text';
import { joinNumbers } from './numbers.js';

const HESITATIONS = /(?:, *)?\b(?:u+[hm]+|erm?|h?m{2,}|like|you know|i think|i guess)\b,?/gi;
const STUTTERS = /\b(an?|the|at|for|from|i)(?:,? \1\b)+/gi;
const ABBREVIATIONS = /\b(?:(?:[a-z]\.){2,}|(?:dr|mrs?|st|jr)\.|\w+\.com\b)/iu;
const NUMBER = /\d+(?:\/\d+)+|\d+(?:st|nd|rd|th)\b|\d+(?:,\d{2,3})*(?:[.:]\d+)?|(?<!\w)\.\d+/u;
// "PS5" is one word, but Whisper's "Amazon8999" ends in a price.
const WORD = /\bco-op\b|\p{L}[\p{L}\p{M}'’]*(?:\d\d?(?![.\d]?\d))?/u;
const SIGN = /[$£€¢%#&+]/u;
const PAUSE = /[,.;:!?…—–]+|(?<= )-+(?= )/u;
const TOKENS = new RegExp(
  [ABBREVIATIONS, NUMBER, WORD, SIGN, PAUSE].map(({ source }) => `(${source})`).join('|'),
  'giu',
);

// Whisper writes a spoken "four fifty" with a pound or euro sign when it hears an accent.
const SIGN_KEYS = {
  '£': '$',
  '€': '$',
  '¢': 'cents',
  '%': 'percent',
  '#': 'number',
  '&': 'and',
  '+': 'plus',
};

function keyOf([text, , number, , sign, pause]) {
  if (number)
    return number
      .replace(/,(?=\d\d$)/, '.')
      .replaceAll(',', '')
      .replace(/^\./, '0.');
  if (sign) return SIGN_KEYS[sign] ?? sign;
  return pause ? ',' : foldText(text.replace(/\.com$/i, '')).replaceAll(' ', '');
}

export function toWords(transcript) {
  const phrase = transcript.replace(HESITATIONS, ' ').replace(/\s+/g, ' ').replace(STUTTERS, '$1');
  const words = [...phrase.matchAll(TOKENS)].map((token, at, tokens) => {
    const [text] = token;
    const previous = tokens[at - 1];
    const opensSentence = !previous || /^[.!?…]/.test(previous[0]);
    return {
      text,
      gap: previous ? phrase.slice(previous.index + previous[0].length, token.index) : '',
      key: keyOf(token),
      proper:
        !opensSentence && /^(?!(?:I|At|From|For)\b)\p{Lu}/u.test(text) && /\p{Ll}/u.test(phrase),
    };
  });
  return joinNumbers(words);
}
