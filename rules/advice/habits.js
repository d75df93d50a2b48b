/** Things bought again and again, each with a small step and what it would save. */
import { billDues } from '../bills/payments.js';
import { describeRange, formatDay } from '../days.js';
import { groupBy, median } from '../lists.js';
import { limitRows, totalSpent } from '../spending.js';
import { capitalize } from '../text.js';
import { knownDays, weeksIn } from './past.js';
import { figure, say } from './statements.js';
import {
  isDelivery,
  isPurchase,
  isRide,
  isStreaming,
  mainCategory,
  regularMerchants,
} from './subjects.js';

const HABIT_DAYS = 28;
const LEAST_PURCHASES = 4;
const LEAST_WEEKLY_CENTS = 10_00;

const inCategory = (category) => (row) => row.category === category;

/** A purchase belongs to the first habit that matches it. */
const HABITS = [
  [isDelivery, 'delivery', 'deliveries', 'Keep an easy dinner at home for late nights.'],
  [isRide, 'ride', 'rides', 'Try the bus or a bike for daytime trips.'],
  [inCategory('drink'), 'drink out', 'drinks out', 'Bring your own on those days.'],
  [inCategory('food'), 'meal out', 'meals out', 'Pack leftovers on your long days.'],
  [inCategory('entertainment'), 'paid outing', 'paid outings', 'Swap in something free.'],
  [inCategory('shopping'), 'shopping trip', 'shopping trips', 'Give each buy a day’s thought.'],
].map(([matches, one, many, step]) => ({ matches, one, many, step }));

/** A step never asks for more than half of a habit. */
function stepFor({ one, many }, timesAWeek) {
  if (timesAWeek >= 4) return { skipped: 2, words: `Two fewer ${many}`, every: 'a week' };
  const every = timesAWeek >= 2 ? 'a week' : 'every two weeks';
  return { skipped: 1, words: `One fewer ${one}`, every };
}

/** The mean purchase in `rows`, or the median if an outlier makes the mean over twice as high. */
function estimateTypicalCents(rows) {
  const purchases = rows.filter(isPurchase);
  const meanCents = totalSpent(rows) / purchases.length;
  const medianCents = median(purchases.map((row) => row.spent_cents));
  return meanCents > 2 * medianCents ? medianCents : meanCents;
}

function toFinding(habit, rows, period, regulars) {
  const count = rows.filter(isPurchase).length;
  const [total, weeks] = [totalSpent(rows), weeksIn(period)];
  if (count < LEAST_PURCHASES || total / weeks < LEAST_WEEKLY_CENTS) return [];

  const { skipped, words, every } = stepFor(habit, count / weeks);
  const savingCents = Math.round(skipped * estimateTypicalCents(rows));
  const saving = say`${words} saves ${figure(`${words} ${every}`, savingCents)} ${every}`;
  const spent = figure(`${capitalize(habit.many)}, ${describeRange(period)}`, total);
  const ids = new Set(rows.filter(isPurchase).map((row) => row.id));
  const favorite = regulars.find(
    (merchant) => merchant.rows.filter((row) => ids.has(row.id)).length > count / 2,
  );

  return {
    subject: habit.many,
    kind: 'cut_back',
    category: mainCategory(rows),
    period,
    stakeCents: savingCents,
    title: saving,
    body: say`Since ${formatDay(period.from)}, ${count} ${habit.many} came to ${spent}${
      favorite && `, most often with ${favorite.name}`
    }. ${saving}. ${habit.step}`,
  };
}

export function habitFindings(book, today) {
  const period = knownDays(book, today, HABIT_DAYS);
  if (!period) return [];
  const regulars = regularMerchants(book, period);
  const habitOf = (row) => HABITS.find((habit) => habit.matches(row));
  const { counted } = limitRows(book, period);
  const billed = new Set(billDues(book.bills ?? [], counted, period).flatMap((due) => due.rows));
  const choices = counted.filter((row) => !isStreaming(row) && !billed.has(row));
  return [...groupBy(choices, habitOf)].flatMap(([habit, rows]) =>
    habit ? toFinding(habit, rows, period, regulars) : [],
  );
}
