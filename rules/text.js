/** Small text helpers that the phone and the server must agree on. */

/** Lower case without accents or punctuation: "Trader Joe’s Café" becomes "trader joes cafe". */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/[\s!-/:-@[-_{-~\u2010-\u2027]+/g, ' ')
    .trim();

/** What a merchant is searched and remembered by, so that "in n out" finds "In-N-Out". */
export const merchantKey = (merchant) => foldText(merchant).replaceAll(' ', '') || merchant.trim();

/** Turns a category or a source into its label. */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 day", "6 days". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
