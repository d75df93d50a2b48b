/** The vocabularies are written as running text with commas, which is easier to read and extend. */

export const listOf = (text) => text.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));

/** From `{food: 'taco, pizza'}` to `[['taco', 'food'], ['pizza', 'food']]`. */
export const labelled = (lists) =>
  Object.entries(lists).flatMap(([label, text]) => listOf(text).map((entry) => [entry, label]));
