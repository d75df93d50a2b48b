/** Histories drawn from a catalogue of real bills and habits. The finder was tuned on these. */
import { addDays, addMonths, eachDay, weekdayOf } from '@quarterjar/rules/days';
import { createRandom } from '../../../dev/random.js';

/** Names, category, cadence, price, and by how many percent the price varies. */
const BILLS = [
  [['Spotify', 'SPOTIFY USA 877-778-1161'], 'entertainment', 'monthly', 5_99, 0],
  [['Netflix', 'NETFLIX.COM'], 'entertainment', 'monthly', 15_49, 0],
  [['Amazon Prime', 'Amazon'], 'shopping', 'monthly', 7_49, 0],
  [['Apple'], 'other', 'monthly', 2_99, 0],
  [['Apple'], 'entertainment', 'monthly', 10_99, 0],
  [['Uber One'], 'transportation', 'monthly', 4_99, 0],
  [['Zelle to Maya Chen'], 'transfer', 'monthly', 850_00, 0],
  [['Tandem Properties'], 'housing', 'monthly', 1100_00, 2],
  [['PG&E'], 'housing', 'monthly', 48_00, 30],
  [['T-Mobile'], 'other', 'monthly', 42_00, 6],
  [['Planet Fitness'], 'health', 'monthly', 15_00, 0],
  [['HelloFresh'], 'groceries', 'weekly', 59_94, 0],
  [['Math tutor'], 'education', 'weekly', 30_00, 0],
  [['Lot 47 parking'], 'transportation', 'weekly', 18_00, 3],
  [['UC Davis Tuition'], 'education', 'termly', 4900_00, 4],
  [['Parking Services'], 'transportation', 'termly', 165_00, 0],
  [['Rowing club dues'], 'entertainment', 'termly', 60_00, 0],
  [['Lemonade Insurance'], 'housing', 'yearly', 120_00, 5],
  [['Namecheap'], 'other', 'yearly', 14_98, 0],
  [['Costco Membership'], 'shopping', 'yearly', 65_00, 0],
];

/** Name, category, chance on a day, and a menu of prices or their `[low, high]` range. */
const HABITS = [
  ['Campus Café', 'drink', 0.7, { menu: [4_50] }],
  ['Sharetea', 'drink', 0.12, { menu: [5_75, 6_25, 6_50, 7_25] }],
  ['Chipotle', 'food', 0.1, { menu: [11_20, 12_85, 14_60] }],
  ['DoorDash', 'food', 0.2, { range: [14_00, 32_00] }],
  ['Amazon', 'shopping', 0.08, { range: [6_00, 70_00] }],
  ['Uber', 'transportation', 0.06, { range: [8_00, 25_00] }],
  ['Shell', 'transportation', 0.05, { range: [30_00, 48_00] }],
  ['Regal Cinemas', 'entertainment', 0.02, { menu: [13_50] }],
  ['CVS', 'health', 0.03, { range: [4_00, 30_00] }],
  ['Zelle to Maya Chen', 'transfer', 0.03, { range: [5_00, 40_00] }],
  ['Campus bookstore', 'education', 0.015, { range: [6_00, 140_00] }],
  ...['IKEA', 'REI', 'Uniqlo', 'Best Buy'].map((name) => [
    name,
    'shopping',
    0.004,
    { range: [15_00, 160_00] },
  ]),
  ...['Amtrak', 'Southwest'].map((name) => [
    name,
    'transportation',
    0.005,
    { range: [30_00, 220_00] },
  ]),
];

const TERM_STARTS = [
  ['09-20', '01-03', '03-26'],
  ['08-18', '01-14'],
];

function dueDates(random, cadence, { from, to }, termStarts) {
  if (cadence === 'termly')
    return eachDay({ from, to }).filter((day) => termStarts.includes(day.slice(5)));
  const first = addDays(from, random.between(0, { weekly: 6, monthly: 29, yearly: 364 }[cadence]));
  const nth = (count) =>
    cadence === 'weekly'
      ? addDays(first, 7 * count)
      : addMonths(first, count * (cadence === 'yearly' ? 12 : 1));
  return Array.from({ length: 110 }, (_, count) => nth(count)).filter((day) => day <= to);
}

function billCharges(random, [names, category, cadence, price, varies], range, termStarts) {
  const dates = dueDates(random, cadence, range, termStarts);
  const wobble = random.between(0, { weekly: 1, monthly: 3, termly: 6, yearly: 4 }[cadence]);
  const risesAt = random.chance(0.3) ? random.between(1, dates.length + 1) : Infinity;
  const missed = dates.length > 7 && random.chance(0.15) ? random.between(1, dates.length - 3) : -1;
  return dates
    .map((date, index) => ({
      merchant: random.pick(names),
      category,
      date: addDays(date, random.between(-wobble, wobble)),
      amount_cents:
        Math.round((price * random.between(1000 - varies * 10, 1000 + varies * 10)) / 1000) +
        (index >= risesAt ? Math.ceil(price / 1000) * 100 : 0),
    }))
    .filter((row, index) => index !== missed && row.date <= range.to);
}

function habitCharges(random, range) {
  const days = eachDay(range);
  const price = ({ menu, range: span }) => (menu ? random.pick(menu) : random.between(...span));
  const on = (dates, merchant, category, prices) =>
    dates.map((date) => ({ merchant, category, date, amount_cents: price(prices) }));
  const mostWeeks = (weekday) =>
    days.filter((day) => weekdayOf(day) === weekday && random.chance(0.9));

  const haircuts = [];
  for (let at = random.between(0, 30); at < days.length; at += random.between(22, 55))
    haircuts.push(days[at]);

  return [
    ...HABITS.flatMap(([name, category, chance, prices]) =>
      on(
        days.filter(() => random.chance(chance)),
        name,
        category,
        prices,
      ),
    ),
    ...on(mostWeeks(1), 'Trader Joe’s', 'groceries', { range: [26_00, 48_00] }),
    ...on(mostWeeks(2), 'Taco truck', 'food', { menu: [9_00] }),
    ...on(mostWeeks(7), 'Laundry', 'housing', { menu: [2_75] }),
    ...on(mostWeeks(5), 'Transfer to savings', 'transfer', { menu: [25_00] }),
    ...on(haircuts, 'Campus Barber', 'other', { menu: [22_00, 22_00, 25_00] }),
  ];
}

/** `{today, rows, bills}`, where `bills` are those still running, each with its `charges`. */
export function catalogueHistory(seed) {
  const random = createRandom(seed);
  const today = addDays('2026-01-01', random.between(0, 364));
  const range = { from: addMonths(today, -random.pick([3, 6, 12, 24])), to: today };
  const termStarts = random.pick(TERM_STARTS);

  const bills = BILLS.filter(() => random.chance(0.35)).map((entry) => {
    const [[merchant], , cadence] = entry;
    const cancelled = cadence === 'monthly' && random.chance(0.15);
    const from = random.chance(0.25) ? addDays(range.from, random.between(0, 80)) : range.from;
    const to = cancelled ? addDays(today, -random.between(50, 200)) : today;
    return {
      merchant,
      cadence,
      cancelled,
      charges: billCharges(random, entry, { from, to }, termStarts),
    };
  });

  return {
    today,
    rows: [...habitCharges(random, range), ...bills.flatMap((bill) => bill.charges)],
    bills: bills.filter((bill) => !bill.cancelled),
  };
}
