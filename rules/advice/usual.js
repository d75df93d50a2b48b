/** A category's week beside the student's own usual one: well above it, or a real step down. */
import { describeRange, weekOf } from '../days.js';
import { limitRows, spentBy } from '../spending.js';
import { capitalize } from '../text.js';
import { finishedWeeks } from './past.js';
import { figure, say } from './statements.js';
import { WANTS } from './subjects.js';

const WEEKS_COMPARED = 8;
const LEAST_WEEKS = 3;
const LEAST_GAP_CENTS = 15_00;
const WELL_ABOVE = 1.5;

/** The median, so that one splurge or one week away does not pass for usual. */
function usualOf(weeks, category) {
  const sorted = weeks.map(({ spent }) => spent.get(category) ?? 0).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

/** The first of `weeks` against the rest, or null when it is nothing out of the ordinary. */
function compare([{ period, spent }, ...earlier], category, when) {
  if (earlier.length < LEAST_WEEKS) return null;
  const [cents, usualCents] = [spent.get(category) ?? 0, usualOf(earlier, category)];
  const [low, high] = [Math.min(cents, usualCents), Math.max(cents, usualCents)];
  if (usualCents <= 0 || cents < 0) return null;
  if (high - low < LEAST_GAP_CENTS || high < low * WELL_ABOVE) return null;

  const above = cents > usualCents;
  const [name, side] = [capitalize(category), above ? 'above' : 'below'];
  const gap = figure(`${name}, ${side} usual`, high - low);
  const total = figure(`${name}, ${describeRange(period)}`, cents);
  const usual = figure(`${name}, usual week`, usualCents);
  return {
    subject: `${category} ${side}`,
    kind: above ? 'overspend' : 'on_track',
    category,
    period,
    stakeCents: above ? high - low : 0,
    title: say`${name} ran ${gap} ${side} usual ${when}`,
    body: say`${name} came to ${total} ${when}, ${gap} ${side} your usual ${usual}. ${
      above ? 'If it wasn’t a one-off, a lighter week evens it out.' : 'That’s money you kept.'
    }`,
  };
}

export function usualFindings(book, today) {
  const [thisWeek, ...finished] = [
    weekOf(today),
    ...finishedWeeks(book, today, WEEKS_COMPARED),
  ].map((period) => ({ period, spent: spentBy(limitRows(book, period).counted, 'category') }));
  // A week with nothing logged says nothing about what is usual.
  const logged = finished.filter(({ spent }) => spent.size > 0);

  return WANTS.flatMap((category) => {
    const now = compare([thisWeek, ...logged], category, 'this week');
    if (now?.kind === 'overspend') return now;
    return (logged.includes(finished[0]) && compare(logged, category, 'last week')) || [];
  });
}
