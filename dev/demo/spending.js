/** Four months of everyday spending for a student at UC Davis. */
import { addMonths, eachDay, weekdayOf } from '@quarterjar/rules/days';
import { createRandom } from '../random.js';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [5, 6, 7];

const habit = (merchant, category, days, chance, [low, high = low], source = 'manual') => ({
  merchant,
  category,
  days,
  chance,
  low,
  high,
  source,
});

const HABITS = [
  habit('Campus Café', 'drink', WEEKDAYS, 0.7, [4_50], 'voice'),
  habit('Sharetea', 'drink', WEEKEND, 0.25, [5_75, 7_50]),
  habit('Taco truck', 'food', [2, 4], 0.6, [9_00]),
  habit('Chipotle', 'food', WEEKDAYS, 0.15, [11_20, 14_60]),
  habit('DoorDash', 'food', [3, ...WEEKEND], 0.55, [14_00, 22_00]),
  habit('Trader Joe’s', 'groceries', [1], 1, [26_00, 44_00], 'receipt'),
  habit('Yolobus', 'transportation', WEEKEND, 0.25, [2_25]),
  habit('Uber', 'transportation', [6], 0.25, [9_00, 19_00]),
  habit('Laundry', 'housing', [7], 0.85, [2_75]),
  habit('Regal Cinemas', 'entertainment', [5], 0.3, [13_50]),
  habit('Target', 'shopping', [6], 0.3, [9_00, 38_00], 'receipt'),
  habit('Campus bookstore', 'education', [2], 0.15, [6_00, 42_00]),
  habit('CVS', 'health', [4], 0.15, [5_00, 18_00]),
];

export async function addSpending({ student, today }) {
  const random = createRandom(2027);
  for (const date of eachDay({ from: addMonths(today, -4), to: today })) {
    for (const { days, chance, low, high, ...entry } of HABITS) {
      if (!days.includes(weekdayOf(date)) || !random.chance(chance)) continue;
      await student.addTransaction({ ...entry, date, amount_cents: random.between(low, high) });
    }
  }
}
