/**
 * Turns the recognition model's odds, for each character at each step along a strip, into text.
 *
 * The models were trained mostly on Chinese, so the library's own decoding finds Chinese in smudges
 * and runs English words together. Here only Latin characters compete, and a faint space counts.
 */

const LATIN = /^[!-~\p{Script=Latin}]$/u;
const PLAIN_FORMS = { '×': 'x', '‘': "'", '’': "'", '`': "'", '—': '-', '–': '-' };
const [FAINT_SPACE, PLAIN_SPACE] = [0.05, 0.25];
/** Digits and narrow letters, which a monospaced font separates even without a space. */
const WIDE_GAP_PAIR = /[\d.,]{2}|[il][a-z1]|[a-z][il]|[FLT]I/;
const BLANK = { index: 0, sign: '' };

/** The model's classes are a blank, then the dictionary's entries, then a space. */
export function createDecoder(dictionary) {
  const latin = dictionary
    .map((entry, line) => ({
      index: line + 1,
      sign: PLAIN_FORMS[entry] ?? entry.normalize('NFKC'),
    }))
    .filter(({ sign }) => LATIN.test(sign));

  return function decode({ data, dims: [, steps, classes] }) {
    let [text, count, certainty, spaceOdds, previous] = ['', 0, 0, 0, BLANK];
    for (let step = 0; step < steps; step += 1) {
      const odds = data.subarray(step * classes, (step + 1) * classes);
      const best = latin.reduce((a, b) => (odds[b.index] > odds[a.index] ? b : a), BLANK);
      const read = odds[best.index] > odds.at(-1) ? best : BLANK;
      if (read === BLANK) {
        spaceOdds = Math.max(spaceOdds, odds.at(-1));
      } else if (read.sign !== previous.sign) {
        const hasWideGap = WIDE_GAP_PAIR.test(text.slice(-1) + read.sign);
        text += (spaceOdds > (hasWideGap ? PLAIN_SPACE : FAINT_SPACE) ? ' ' : '') + read.sign;
        certainty += odds[read.index];
        count += 1;
        spaceOdds = 0;
      }
      previous = read;
    }
    return { text: text.trim(), confidence: count && certainty / count };
  };
}
