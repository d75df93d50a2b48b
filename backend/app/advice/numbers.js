/** Reads the numbers in a student's or a model's words, however they are written. */
import nlp from 'compromise';

const SCALES = { k: 1e3, grand: 1e3, m: 1e6, b: 1e9, cent: 0.01, cents: 0.01, '¢': 0.01 };

const NUMBER = new RegExp(
  String.raw`(?<sign>(?:\p{Sc}|\busd)\s?)?(?<digits>(?:\d+(?:,\d{3})*)?\.\d+|\d+(?:,\d{3})*)` +
    String.raw`(?<scale>[kmb]\b| grand\b|[ -]cents?\b|¢)?` +
    String.raw`(?:(?<unit>[ -]?(?:dollars?|bucks?|usd)\b|\$(?!\d))|(?<percent> ?(?:%|percent\b)))?`,
  'giu',
);

/** A prefilter: `nlp` costs milliseconds per sentence, and most sentences have no number word. */
const NUMBER_WORD =
  /\b(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|hundred|thousand|cents?|\w+(?:teen|ty|illion))\b/i;

/** "Eighty-four dollars and twenty cents" becomes "$84.20". */
export function convertNumberWords(text) {
  const plain = text.normalize('NFKC');
  if (!NUMBER_WORD.test(plain)) return plain;

  const parsed = nlp(plain);
  parsed.numbers().if('#TextValue').toNumber();
  return parsed
    .text()
    .replace(
      /(\d+) dollars?(?: and)? (\d\d?) cents?/gi,
      (_all, dollars, cents) => `$${dollars}.${cents.padStart(2, '0')}`,
    );
}

/**
 * Each number in a text of digits, as `{kind, cents}`. The kind is "money", "percent" or "bare",
 * and `cents` is a hundred times its value.
 */
export const numbersIn = (text) =>
  [...text.matchAll(NUMBER)].map(({ groups: { sign, digits, scale, unit, percent } }) => {
    const times = SCALES[scale?.replace(/^[ -]/, '').toLowerCase()] ?? 1;
    const isMoney = sign || unit || scale || digits.includes('.');
    return {
      kind: percent ? 'percent' : isMoney ? 'money' : 'bare',
      cents: Math.round(Number(digits.replaceAll(',', '')) * times * 100),
    };
  });

export const amountsIn = (text) =>
  numbersIn(text)
    .filter(({ kind, cents }) => kind === 'money' && Number.isSafeInteger(cents))
    .map(({ cents }) => cents);

/** Someone else's words as a statement, with one label for all of their amounts. */
export const quoted = (label, text) => ({
  text,
  figures: amountsIn(text).map((cents) => ({ label, cents })),
});
