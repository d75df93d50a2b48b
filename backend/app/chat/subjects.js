/** What a question is about: a frequent merchant, a kind of purchase or a category. */
import { isBankFee, isDelivery, isRide } from '@quarterjar/rules/advice/subjects';
import { isSpendingCategory } from '@quarterjar/rules/categories';
import { capitalize, merchantKey } from '@quarterjar/rules/text';
import { GOODS } from '../capture/goods.js';

const KINDS_OF_PURCHASE = [
  [/\bdeliver(?:y|ies)\b/, { name: 'Deliveries', matches: isDelivery }],
  [/\bride(?:s|shares?)\b/, { name: 'Rides', matches: isRide }],
  [/\b(?:on|in|bank|atm) fees\b|\boverdraft/, { name: 'Bank fees', matches: isBankFee }],
];

/** "On" or "at" something other than a time: a subject, though perhaps none that we can total. */
const NAMES_A_SUBJECT =
  /\b(?:on|at|for|to) (?!(?:the )?(?:last|past|this|week|month)\b|average|everything|all\b|\w+day\b|\w+ \d)\w/;

const categorySubject = (category, word) => ({
  name: capitalize(category),
  category,
  word,
  matches: (row) => row.category === category,
});

/** Whether some run of whole words spells a key, as "door dash" and "doordash" both do. */
const spells = (words, key) =>
  words.some((_, start) =>
    [1, 2, 3, 4, 5].some((length) => {
      const run = words.slice(start, start + length).join('');
      return run === key || run === `${key}s` || `${run}s` === key;
    }),
  );

/** `{name, matches(row)}`, `{unknown}`, or undefined when the folded `text` is about everything. */
export function subjectIn(text, merchants) {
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
  if (/\beating out\b|\brestaurants?\b/.test(text)) return categorySubject('food');

  const category = words.find(isSpendingCategory);
  if (category) return categorySubject(category);
  const good = words.findLast((word) => GOODS.has(word));
  if (good && !/\bat\b|^show\b/.test(text)) return categorySubject(GOODS.get(good), good);
  return NAMES_A_SUBJECT.test(text) ? { unknown: true } : undefined;
}
