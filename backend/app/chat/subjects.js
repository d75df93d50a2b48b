/**
 * Parses what a question is about: a frequent merchant, a purchase type or a category. A subject is
 * `{name, matches(row), category?, product?, parts?, isExclusion?, hasDayFilter}`, or `{isUnknown}`
 * if the summary has no total for it.
 */
import { isBankFee, isDelivery, isRide, isWeekend } from '@quarterjar/rules/advice/subjects';
import { isSpendingCategory } from '@quarterjar/rules/categories';
import { formatDay } from '@quarterjar/rules/days';
import { capitalize, merchantKey } from '@quarterjar/rules/text';
import { GOODS } from '../capture/goods.js';
import { MONTH } from './periods.js';

export const ALL_SPENDING = { name: 'All spending', matches: () => true };
const UNKNOWN_SUBJECT = { isUnknown: true };

const MAX_MERCHANT_WORDS = 5;

const PURCHASE_TYPES = [
  {
    pattern: /\b(?:deliver(?:y|ies)|door ?dash|uber ?eats|grubhub|postmates)\b/,
    subject: { name: 'Deliveries', category: 'food', matches: isDelivery },
  },
  {
    pattern: /\b(?:rides|rideshares?|ubers?|lyfts?)\b/,
    subject: { name: 'Rides', category: 'transportation', matches: isRide },
  },
  {
    pattern: /\b(?:on|in|any|bank|atm) fees\b|\boverdraft/,
    subject: { name: 'Bank fees', matches: isBankFee },
  },
];

const DAY_FILTER = /\b(?:weekend|(?:week|mon|tues|wednes|thurs|fri|satur|sun)day)(?=s\b)/;
const EXCLUSION =
  /\b(?:not counting|not including|excluding|except|besides|other than|without|minus)\b/;

/** Sentence forms that name a subject: "at Sephora", "how much tax did", "Sephora last month". */
const SUBJECT_POSITIONS = [
  /\b(?:on|at|for|(?<!compared? |week |month )to) (?!(?:the )?(?:last|past|this|week|month)\b|average|everything|all\b|\w+day\b|\w+ \d)\w/,
  /\bhow much (?:was|were|did|has) (?!(?:i|it|my|the|last|this|everything)\b)/,
  /\bhow much (?!money|more|less|total)\w+ (?:did|do|have) i\b/,
  /^(?:and |what about )?(?!and|spen|total|everything)[a-z]{3,} (?:this|last) (?:week|month)$/,
];

const CATEGORY_ALIASES = new Map(
  Object.entries({
    drinks: 'drink',
    eat: 'food',
    eating: 'food',
    restaurants: 'food',
    grocery: 'groceries',
    transport: 'transportation',
    transit: 'transportation',
    fun: 'entertainment',
    school: 'education',
  }),
);

/** Whether consecutive `words` concatenate to `key`, so "door dash" matches "doordash". */
const containsMerchantKey = (words, key) =>
  words.some((_, start) =>
    Array.from({ length: MAX_MERCHANT_WORDS }, (_, index) =>
      words.slice(start, start + index + 1).join(''),
    ).some((candidate) => [candidate, `${candidate}s`].includes(key) || candidate === `${key}s`),
  );

function findMerchantSubject(words, merchants) {
  const [merchant] = merchants
    .filter(({ key }) => containsMerchantKey(words, key) && !isSpendingCategory(key))
    .sort((a, b) => b.key.length - a.key.length);
  if (!merchant) return undefined;
  const { name, category, key } = merchant;
  return { name, category, matches: (row) => merchantKey(row.merchant) === key };
}

function findDaySubject(text) {
  const [dayName] = DAY_FILTER.exec(text) ?? [];
  if (!dayName) return undefined;
  const matches = ({ date }) =>
    dayName === (isWeekend(date) ? 'weekend' : 'weekday') ||
    dayName === formatDay(date, 'EEEE').toLowerCase();
  return { name: `${capitalize(dayName)}s`, matches };
}

/** A category by name, or else the category of the last product in `words`, such as "coffee". */
function findCategorySubject(words) {
  const named = words.map((word) => CATEGORY_ALIASES.get(word) ?? word).find(isSpendingCategory);
  // After "at", a product is part of a merchant name: "at Taco Bell".
  const product =
    named || words.includes('at') ? undefined : words.findLast((word) => GOODS.has(word));
  const category = named ?? GOODS.get(product);
  if (!category) return undefined;
  const matches = (row) => row.category === category;
  return { name: capitalize(category), category, product, matches };
}

function findSingleSubject(text, merchants) {
  const words = text.split(' ');
  const subject =
    findMerchantSubject(words, merchants) ??
    PURCHASE_TYPES.find(({ pattern }) => pattern.test(text))?.subject ??
    findCategorySubject(words);
  const days = findDaySubject(text);
  if (!subject || !days) return subject ?? days;
  return {
    ...subject,
    name: `${subject.name} on ${days.name}`,
    matches: (row) => subject.matches(row) && days.matches(row),
  };
}

/** Several subjects are combined into their union, and stay available as `parts`. */
function findSubject(text, merchants) {
  const found = text
    .split(/ (?:and|or|vs|versus|than) /)
    .flatMap((clause) => findSingleSubject(clause, merchants) ?? []);
  const parts = [...new Map(found.map((part) => [part.name, part])).values()];
  if (parts.length === 0) {
    const normalized = text.replace(MONTH, 'this month');
    return SUBJECT_POSITIONS.some((pattern) => pattern.test(normalized))
      ? UNKNOWN_SUBJECT
      : undefined;
  }
  if (parts.length === 1) return parts[0];
  return {
    name: parts.map(({ name }) => name).join(' and '),
    matches: (row) => parts.some((part) => part.matches(row)),
    parts,
  };
}

function findSubjectWithExclusion(text, merchants) {
  const [included, excluded] = text.split(EXCLUSION, 2).map((part) => findSubject(part, merchants));
  if (!excluded) return included;
  if (excluded.isUnknown || included?.isUnknown) return UNKNOWN_SUBJECT;

  const { name, matches } = included ?? ALL_SPENDING;
  return {
    name: `${name} without ${excluded.name}`,
    matches: (row) => matches(row) && !excluded.matches(row),
    isExclusion: true,
  };
}

/** The subject of the folded `text`, or undefined if it names none. */
export function parseSubject(text, merchants) {
  const subject = findSubjectWithExclusion(text, merchants);
  return subject && { ...subject, hasDayFilter: DAY_FILTER.test(text) };
}

/** Names a subject at the start of a sentence: "Drink, which includes coffee,". */
export const describeSubject = ({ name, product }) =>
  product ? `${name}, which includes ${product},` : name;
