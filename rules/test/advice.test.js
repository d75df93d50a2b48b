import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { currentAdvice } from '../advice/current.js';
import { chooseFindings } from '../advice/findings.js';
import { CATEGORIES } from '../categories.js';
import { addDays } from '../days.js';
import { formatShortMoney } from '../money.js';
import { weekFigures } from '../week.js';
import { aBook, aRow, TODAY } from './support/records.js';

const anyRow = fc
  .record({
    cents: fc.integer({ min: -30_00, max: 120_00 }),
    date: fc.integer({ min: -40, max: 0 }).map((days) => addDays(TODAY, days)),
    category: fc.constantFrom(...CATEGORIES),
    merchant: fc.constantFrom('DoorDash', 'Uber', 'Campus Café', 'Overdraft Fee'),
  })
  .map(({ cents, ...fields }) => aRow(cents, fields));
const anyRows = fc.array(anyRow, { maxLength: 120, size: 'max' });

const budgets = ['food', 'groceries'].map((category) => ({ category, weekly_cents: 30_00 }));
const assertProperty = (property) => fc.assert(property, { seed: 6, numRuns: 100 });

const anyFindings = fc
  .tuple(anyRows, fc.nat(6))
  .map(([rows, dayOffset]) => chooseFindings(aBook(rows, { budgets }), addDays(TODAY, dayOffset)));

const assertEachFinding = (assertFinding) =>
  assertProperty(fc.property(anyFindings, (findings) => findings.forEach(assertFinding)));

test('every amount in a finding is a labelled figure', () => {
  assertEachFinding(({ title, body }) => {
    const labelledAmounts = body.figures.map(({ cents }) => formatShortMoney(cents));
    const text = `${title.text} ${body.text}`;
    for (const [amount] of text.matchAll(/\$\d+(?:[,.]\d+)*/g)) {
      assert.ok(labelledAmounts.includes(amount), `${amount} has no label in "${text}"`);
    }
  });
});

test('no finding contains a negative or undefined amount', () => {
  assertEachFinding(({ title, body }) => {
    assert.doesNotMatch(`${title.text} ${body.text}`, /-\$|undefined|NaN/);
  });
});

test('no cut_back finding has an essential category', () => {
  assertEachFinding(({ kind, category }) => {
    if (kind === 'cut_back') assert.doesNotMatch(category, /groceries|housing|education|health/);
  });
});

test('whatever has changed since a run, advice about the limit agrees with the ring', () => {
  assertProperty(
    fc.property(anyRows, anyRows, (rowsAtRun, currentRows) => {
      const recommendations = chooseFindings(aBook(rowsAtRun), TODAY).map(
        ({ topic, subject, body }) => ({
          topic,
          subject,
          text: body.text,
          plain_text: body.text,
          found_on: TODAY,
        }),
      );
      const book = aBook(currentRows, { recommendations });
      const { leftCents } = weekFigures(book, TODAY);

      for (const { topic, text } of currentAdvice(book, TODAY)) {
        if (topic !== 'this_week') continue;
        assert.equal(
          text.includes(`week, ${formatShortMoney(-leftCents)} over`),
          leftCents < 0,
          text,
        );
      }
    }),
  );
});
