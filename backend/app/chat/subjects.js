/** What a question is about: a frequent merchant, a kind of purchase or a category. */
import { isBankFee, isDelivery, isRide, isWeekend } from '@quarterjar/rules/advice/subjects';
import { isSpendingCategory } from '@quarterjar/rules/categories';
import { capitalize, merchantKey } from '@quarterjar/rules/text';
import { GOODS } from '../capture/goods.js';
import { MONTH } from './periods.js';

const KINDS_OF_PURCHASE = [
  [/\bdeliver(?:y|ies)\b/, { name: 'Deliveries', matches: isDelivery }],
  [/\bride(?:s|shares?)\b/, { name: 'Rides', matches: isRide }],
  [/\b(?:on|in|bank|atm) fees\b|\boverdraft/, { name: 'Bank fees', matches: isBankFee }],
  [/\bspend on (?:the )?weekends\b/, { name: 'Weekends', matches: (row) => isWeekend(row.date) }],
];

/** "On" or "at" something other than a time: a subject, though perhaps none that we can total. */
const NAMES_A_SUBJECT =
  /\b(?:on|at|for|to) (?!(?:the )?(?:last|past|this|week|month)\b|average|everything|all\b|\w+day\b|\w+ \d)\w/;

const CATEGORY_ALIASES = new Map(
  Object.entries({
    drinks: 'drink',
    eating: 'food',
    restaurants: 'food',
    grocery: 'groceries',
    transport: 'transportation',
    transit: 'transportation',
  }),
);

export const ALL_SPENDING = { name: 'All spending', matches: () => true };

/** The category that a phrase names, or else that of the last `good` in it, such as "coffee". */
function findCategory(phrase) {
  const words = phrase.split(' ');
  const category = words.map((word) => CATEGORY_ALIASES.get(word) ?? word).find(isSpendingCategory);
  if (category) return { category };
  // In "at Taco Bell" the good is part of a name.
  const good = !words.includes('at') && words.findLast((word) => GOODS.has(word));
  return good ? { category: GOODS.get(good), good } : [];
}

const findCategories = (text) => text.split(' and ').flatMap(findCategory);

function createCategorySubject(found) {
  const categories = [...new Set(found.map(({ category }) => category))];
  return {
    name: capitalize(categories.join(' and ')),
    category: categories[0],
    word: found.flatMap(({ good }) => good ?? []).join(' and '),
    matches: (row) => categories.includes(row.category),
  };
}

/** Whether some run of whole words spells a key, as "door dash" and "doordash" both do. */
const spells = (words, key) =>
  words.some((_, start) =>
    [1, 2, 3, 4, 5].some((length) => {
      const run = words.slice(start, start + length).join('');
      return run === key || run === `${key}s` || `${run}s` === key;
    }),
  );

function findNamedSubject(text, merchants) {
  const words = text.split(' ');
  const [merchant] = merchants
    .filter(({ key }) => spells(words, key) && !isSpendingCategory(key))
    .sort((a, b) => b.key.length - a.key.length);
  if (merchant) {
    const { name, category, key } = merchant;
    return { name, category, matches: (row) => merchantKey(row.merchant) === key };
  }

  const kind = KINDS_OF_PURCHASE.find(([pattern]) => pattern.test(text));
  if (kind) return kind[1];

  const categories = findCategories(text);
  if (categories.length > 0) return createCategorySubject(categories);
  return NAMES_A_SUBJECT.test(text.replace(MONTH, 'this month')) ? { unknown: true } : undefined;
}

/** `{name, matches(row)}`, `{unknown}`, or undefined when the folded `text` is about everything. */
export function parseSubject(text, merchants) {
  const [included, excluded] = text
    .split(/\b(?:not counting|not including|excluding|except|besides|other than|without)\b/, 2)
    .map((part) => findNamedSubject(part, merchants));
  if (!excluded) return included;
  if (excluded.unknown || included?.unknown) return { unknown: true };

  const { name, matches } = included ?? ALL_SPENDING;
  return {
    name: `${name} without ${excluded.name}`,
    matches: (row) => matches(row) && !excluded.matches(row),
  };
}
