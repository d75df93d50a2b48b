/**
 * Pattern matching over a phrase, which is an array of words.
 *
 * Each pass of the reader claims the words that it understands by giving them a role. Patterns see
 * the phrase as one line, with claimed words shown by role and every pause as a comma:
 * "coffee at <shop> , <price> <price> , 1 latte". A span is `{from, to}`, as for `slice`.
 */

const lineOf = (words) => words.map(({ key, role }) => (role ? `<${role}>` : key)).join(' ');

/** Makes a template tag for patterns of whole words. A line break and its indent are ignored. */
const patternTag =
  (opening, closing, flags) =>
  (...template) =>
    new RegExp(`${opening}(?:${String.raw(...template).replace(/\n */g, '')})${closing}`, flags);

export const anywhere = patternTag('(?<!\\S)', '(?!\\S)', 'g');
export const starting = patternTag('^', '(?!\\S)');
export const ending = patternTag('(?<!\\S)', '$');
export const exactly = patternTag('^', '$');

/** The spans that an `anywhere` pattern matches, each with the pattern's named groups. */
export function find(words, pattern) {
  const line = lineOf(words);
  return [...line.matchAll(pattern)].map((match) => {
    const from = line.slice(0, match.index).split(' ').length - 1;
    return { ...match.groups, from, to: from + match[0].split(' ').length };
  });
}

export const has = (words, pattern) => lineOf(words).search(pattern) >= 0;

export const comesAfter = (words, { from }, pattern) => has(words.slice(0, from), pattern);

export const comesBefore = (words, { to }, pattern) => has(words.slice(to), pattern);

export const wordsIn = (words, { from, to }) => words.slice(from, to);

/** A span as it was written. */
export const textOf = (words, span) =>
  wordsIn(words, span)
    .map(({ gap, text }, at) => (at === 0 ? text : gap + text))
    .join('');

export function claim(words, span, role) {
  for (const word of wordsIn(words, span)) word.role = role;
  return span;
}

export const claimAll = (words, pattern, role) =>
  find(words, pattern).map((span) => claim(words, span, role));

/** The index at which a run of words that pass a test ends. */
export function endOfRun(words, from, belongs) {
  let to = from;
  while (to < words.length && belongs(words[to], to)) to += 1;
  return to;
}
