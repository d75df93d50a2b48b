/** The reader for spoken purchases, and the parts of the path to a draft that need no server. */
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { addDays, daysBetween, formatDay } from '@quarterjar/rules/days';
import { plainDollars } from '@quarterjar/rules/money';
import nlp from 'compromise';
import fc from 'fast-check';
import { guessCategory } from '../app/capture/category.js';
import { validFields } from '../app/capture/fields.js';
import { maskAccountDigits } from '../app/capture/mask.js';
import { supportedFields } from '../app/capture/support.js';
import { readSpokenPurchase } from '../app/voice/reader/index.js';
import { loadPhrases, mark, TODAY } from './voice/marking.js';

fc.configureGlobal({ seed: 5, numRuns: 100 });

const phrases = await loadPhrases(join(import.meta.dirname, 'voice/tuning'));
const read = (text, today = TODAY) => readSpokenPurchase(text, { today });
const inWords = (number) => nlp(String(number)).numbers().toText().text();

describe('the reader', () => {
  test('gets every field of every tuning phrase', () => {
    const misread = phrases.filter((phrase) => Object.values(mark(phrase).right).includes(false));
    assert.deepEqual(misread, []);
    assert.ok(phrases.length > 500);
  });

  test('gets their amounts and dates without capitals or punctuation too', () => {
    const misread = phrases
      .map((phrase) => ({
        ...phrase,
        text: phrase.text.toLowerCase().replace(/[,.?!](?!\d)/g, ''),
      }))
      .map(mark)
      .filter(({ right }) => !right.amounts || !right.dates);
    assert.deepEqual(misread, []);
  });

  test('reads any price, however it is said or written', () => {
    const price = fc.tuple(fc.integer({ min: 1, max: 99 }), fc.integer({ min: 1, max: 99 }));
    fc.assert(
      fc.property(price, ([dollars, cents]) => {
        const total = dollars * 100 + cents;
        const ways = [
          `${inWords(dollars)} ${cents < 10 ? 'oh ' : ''}${inWords(cents)}`,
          `${inWords(dollars)} dollars and ${inWords(cents)} cents`,
          `$${plainDollars(total)}`,
          plainDollars(total),
          total,
        ];
        for (const way of ways) {
          assert.equal(read(`A wrap at Luna's, ${way}.`).amount_cents, total, way);
          assert.equal(read(`${way} for a wrap at lunas`).amount_cents, total, way);
        }
      }),
    );
  });

  test('puts a named day in the past, whatever today is', () => {
    fc.assert(
      fc.property(fc.nat(1500), fc.nat(27), (offset, daysAgo) => {
        const today = addDays('2026-01-01', offset);
        const day = addDays(today, -daysAgo);
        const dayOf = (pattern) => read(`Vons on ${formatDay(day, pattern)}, $9`, today).date;

        assert.equal(dayOf('MMMM do'), day);
        assert.equal(dayOf("'the' do"), day);
        assert.equal(daysBetween(dayOf('EEEE'), today), daysAgo % 7);
      }),
    );
  });

  test('prices items only as far as they were priced aloud', () => {
    const itemsOf = (text) =>
      read(text).items.map(({ qty, name, price_cents }) => [qty, name, price_cents]);

    assert.deepEqual(itemsOf("two coffees at Peet's, three dollars each"), [[2, 'Coffees', 600]]);
    assert.deepEqual(itemsOf('Vons, eggs and bread, nine dollars'), [
      [1, 'Eggs', null],
      [1, 'Bread', null],
    ]);
    assert.deepEqual(itemsOf('Pho for twelve dollars and a tea for 3.50, plus a $2 tip'), [
      [1, 'Pho', 1200],
      [1, 'Tea', 350],
      [1, 'Tip', 200],
    ]);
  });

  const jumbleOf = (vocabulary) =>
    fc.array(fc.constantFrom(...vocabulary), { size: 'medium' }).map((words) => words.join(' '));
  const vocabulary = phrases.flatMap(({ text }) => text.split(' '));

  test('survives any text, and gives whole cents or nothing', () => {
    fc.assert(
      fc.property(fc.oneof(jumbleOf(vocabulary), fc.string({ unit: 'binary' })), (text) => {
        const { amount_cents: cents } = read(text);
        assert.ok(cents === null || (Number.isSafeInteger(cents) && cents > 0));
      }),
    );
  });

  test('finds no amount where there is no number and no money', () => {
    const numberless = [...new Set(vocabulary)].filter(
      (word) => !/\d|dollar|buck|grand/i.test(word) && !nlp(word).has('#Value'),
    );
    fc.assert(fc.property(jumbleOf(numberless), (text) => read(text).amount_cents === null));
  });
});

describe('the path to a draft', () => {
  test('masks card and account digits', () => {
    for (const line of [
      '4111111111111111',
      'card 4111-1111-1111-1111',
      '3782 822463 10005',
      '************4410',
      'XXXX XXXX 4410',
      'VISA 4410',
      'Acct #: 00123456',
      'Card ending in 4410',
    ]) {
      assert.doesNotMatch(maskAccountDigits(line), /\d/, line);
    }
    assert.equal(
      maskAccountDigits('ending in four four one zero today'),
      'ending in * * * * today',
    );
  });

  test('leaves prices, dates and times readable', () => {
    const text =
      'VISA 1204.50\n**** 12.50\n01/05/2027 12:30\n2027-01-05 12:30\nStore #1186\nPhilz 1550';
    assert.equal(maskAccountDigits(text), text);
    assert.equal(maskAccountDigits('MILK 012345678905 3.49'), 'MILK ************ 3.49');
  });

  test('drops each field that could not be saved', () => {
    const items = [
      { name: '', price_cents: 1 },
      { name: 'Gum', price_cents: 1.5 },
    ];
    const reading = {
      merchant: 'x'.repeat(121),
      amount_cents: 100_000_01,
      date: addDays(TODAY, 1),
      items,
    };
    assert.deepEqual(validFields(reading, TODAY), {
      merchant: null,
      amount_cents: null,
      date: null,
      items: [],
    });
  });

  test('lets a model mend a garbled receipt, but only with items that add up', () => {
    const reading = {
      transcript: "TRADER J0E'S\nEGGS 3.49\nC0UPON 0.50-\nT0TAL 2.99\n0l/05/27 Jan 5",
      amount_cents: null,
      items: [{ name: 'Eggs', price_cents: 349, qty: 1 }],
      amounts: [349, 50, 299],
      doubts: ['merchant', 'amount_cents', 'date', 'items'],
    };
    const fields = { merchant: "Trader Joe's", amount_cents: 299, date: '2027-01-05' };
    const itemsWith = (price_cents) => [...reading.items, { name: 'Coupon', price_cents, qty: 1 }];

    const mended = { ...fields, items: itemsWith(-50) };
    assert.deepEqual(supportedFields(mended, reading), mended);
    assert.deepEqual(supportedFields({ ...fields, items: itemsWith(50) }, reading), fields);
  });

  test('takes the category from the shop, or from the items where it sells everything', () => {
    const categories = {
      'Coffee and a frozen pizza at Safeway': 'groceries',
      'A soda at Taco Bell': 'food',
      'Gas at Costco': 'transportation',
      'Shampoo and toothpaste at Target': 'health',
      'Target, $20': 'shopping',
      'Lunch at Campus Cafe, $9': 'food',
      'The coffee shop, $4': 'drink',
      "Woodstock's Pizza, $20": 'food',
      'A bus ticket, $3': 'transportation',
      'A concert ticket, $30': 'entertainment',
      'Zorbix, $5': undefined,
    };
    for (const [text, category] of Object.entries(categories)) {
      assert.equal(guessCategory(read(text)), category, text);
    }
  });
});
