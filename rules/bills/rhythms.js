/** The rhythms that charges can keep. A charge here has an `age`: the days from it to today. */
import { addDays, addMonths, daysBetween } from '../days.js';
import { median } from '../lists.js';
import { dueDateAfter } from './schedule.js';

/**
 * `gap` is the days allowed between two charges, `fewest` the charges that it takes to show the
 * rhythm, and `lapse` the days past its date after which a bill is taken to be cancelled.
 * Terms are uneven, and summer stretches one gap a year.
 */
export const RHYTHMS = [
  { cadence: 'weekly', gap: [4, 10], fewest: 4, lapse: 7 },
  { cadence: 'monthly', gap: [23, 38], fewest: 3, lapse: 12 },
  { cadence: 'termly', gap: [65, 240], fewest: 3, lapse: 35 },
  { cadence: 'yearly', gap: [350, 380], fewest: 2, lapse: 30 },
];

export const mean = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

const shareOf = (items, holds) => items.filter(holds).length / items.length;

/** The days between charges that are `step` apart in a series, which is newest first. */
const gapsIn = (series, step = 1) =>
  series.slice(step).map((charge, index) => charge.age - series[index].age);

const isNear = (days, target, slack) => Math.abs(days - target) <= slack;

/** How many days later in its period each charge came than the newest one did. */
const slips = (series, period) =>
  series.map(
    ({ age }) => Math.round((age - series[0].age) / period) * period - age + series[0].age,
  );

function holdsPeriod(series, period, slack) {
  const all = slips(series.slice(0, 12), period);
  const usual = (median(all) + mean(all)) / 2;
  return shareOf(all, (slip) => isNear(slip, usual, slack)) >= 0.8;
}

const MONTH = 365.25 / 12;

const repeatsEachYear = (series, perYear) =>
  series.length > perYear && gapsIn(series, perYear).every((days) => isNear(days, 365, 21));

const isQuarterly = (series) =>
  gapsIn(series).every((days) => isNear(days, 91, 25) || isNear(days, 180, 25)) &&
  gapsIn(series).some((days) => days < 120);

/** A bill wobbles around fixed dates. A habit, such as a haircut, drifts. */
export function keepsTime(series, cadence, { strictly }) {
  if (cadence === 'weekly') return holdsPeriod(series, 7, strictly ? 1 : 2);
  if (cadence === 'monthly') {
    return holdsPeriod(series, MONTH, strictly ? 2.5 : 4.5) || holdsPeriod(series, 28, 1);
  }
  if (cadence === 'yearly') return true;
  const threeAYear = gapsIn(series).every((days) => isNear(days, 120, 12));
  return (
    isQuarterly(series) || threeAYear || repeatsEachYear(series, 2) || repeatsEachYear(series, 3)
  );
}

/** The schedule that a series follows: `{cadence, next_date}`, and a term's `calendar`. */
export function scheduleOf(series, cadence) {
  const last = series[0].date;
  const recent = series.slice(0, 5);
  if (cadence === 'weekly')
    return { cadence, next_date: addDays(last, 7 + median(slips(recent, 7))) };
  if (cadence === 'yearly') return { cadence, next_date: addMonths(last, 12) };
  if (cadence === 'monthly') {
    const foretold = recent.map(({ date }) =>
      addMonths(date, Math.round(daysBetween(date, last) / MONTH) + 1),
    );
    return { cadence, next_date: foretold.sort()[(foretold.length - 1) >> 1] };
  }

  const calendar = gapsIn(series).some((days) => days < 125) ? 'quarter' : 'semester';
  const sameTermLastYear = series.findLast(({ age }) => age - series[0].age < 320);
  const spansYear = series.at(-1).age - series[0].age >= 320;
  const next_date = spansYear
    ? addMonths(sameTermLastYear.date, 12)
    : dueDateAfter({ cadence, calendar, next_date: last }, last);
  return { cadence, calendar, next_date };
}
