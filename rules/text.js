/** Small text helpers that the phone and the server must agree on. */

/** Zero-width and text-direction characters, which copying from a page or a contact card adds. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS = { đ: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

export const stripInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTERS, '');

/** Lower case without accents or punctuation: "Trader Joe’s Café" becomes "trader joes cafe". */
export const foldText = (text) =>
  stripInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[đøłıßæœ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/[\s!-/:-@[-_{-~\u2010-\u2027]+/g, ' ')
    .trim();

/** The folded words of a name, without emoji or other symbols. */
export const splitWords = (name) => foldText(name).match(/[\p{L}\d][\p{L}\p{M}\d]*/gu) ?? [];

/** What a merchant is searched and remembered by, so that "in n out" finds "In-N-Out". */
export const merchantKey = (merchant) => foldText(merchant).replaceAll(' ', '') || merchant.trim();

/** Turns a category or a source into its label. */
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 day", "6 days". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
