import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, daysBetween, describeDay, describeRange, eachDay, weekOf } from '../days.js';

const DAY_MS = 86_400_000;
const utcDay = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

test('days read as a student would say them', () => {
  const said = ['2027-01-07', '2027-01-06', '2027-01-05', '2026-12-31'].map((day) =>
    describeDay(day, '2027-01-07'),
  );
  assert.deepEqual(said, ['Today', 'Yesterday', 'Tue, Jan 5', 'Thu, Dec 31, 2026']);
  assert.equal(describeRange(weekOf('2027-01-07')), 'Jan 4 – 10');
  assert.equal(describeRange(weekOf('2027-01-03')), 'Dec 28 – Jan 3');
});

// São Paulo's clocks used to skip midnight itself.
for (const zone of ['America/Los_Angeles', 'America/Sao_Paulo', 'Pacific/Auckland', 'UTC']) {
  test(`day arithmetic and Monday weeks hold on a device in ${zone}`, () => {
    process.env.TZ = zone;
    const property = fc.property(
      fc.integer({ min: 16_000, max: 23_000 }),
      fc.integer({ min: -800, max: 800 }),
      (number, shift) => {
        const day = utcDay(number);
        assert.equal(addDays(day, shift), utcDay(number + shift));
        assert.equal(daysBetween(day, utcDay(number + shift)), shift);

        const week = eachDay(weekOf(day));
        assert.deepEqual(
          week.map((each) => new Date(each).getUTCDay()),
          [1, 2, 3, 4, 5, 6, 0],
        );
        assert.ok(week.includes(day));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
}
