/**
 * Histories that follow the school year: leases that change each September, subscriptions that are
 * paused, routines that stop in the breaks, and errands that come when something runs out.
 * These are held out. Do not tune the finder on them.
 */
import { addDays, addMonths, eachDay, weekdayOf } from '@quarterjar/rules/days';
import { createRandom } from '../../../dev/random.js';

const CALENDARS = [
  [
    ['01-05', '03-20'],
    ['03-30', '06-12'],
    ['09-24', '12-11'],
  ],
  [
    ['01-19', '05-14'],
    ['08-26', '12-18'],
  ],
];

const SUBSCRIPTIONS = [
  ['Hulu', 'entertainment', [1_99, 9_99]],
  ['Crunchyroll', 'entertainment', [7_99, 9_99]],
  ['GOOGLE *YouTubePremium', 'entertainment', [7_99, 8_99]],
  ['ADOBE *CREATIVE CLD', 'education', [21_44, 32_16]],
  ['Chegg Study', 'education', [15_95, 19_95]],
  ['Grubhub+', 'food', [9_99, 9_99]],
  ['24 Hour Fitness', 'health', [31_99, 34_49]],
  ['GEICO AUTO', 'transportation', [118_42, 127_13]],
];

const MEMBERSHIPS = [
  ['AAA Membership', 'transportation', [64_99, 69_99]],
  ['Nintendo', 'entertainment', [19_99, 19_99]],
  ['Quizlet Plus', 'education', [35_99, 44_99]],
];

/** Name, category, the days until it runs out again, and the price. */
const ERRANDS = [
  ['Chevron', 'transportation', [9, 20], [34_00, 52_00]],
  ['Safeway', 'groceries', [4, 10], [18_00, 75_00]],
  ['Costco', 'groceries', [22, 45], [60_00, 170_00]],
  ['Walgreens', 'health', [15, 80], [5_00, 32_00]],
  ['Supercuts', 'other', [30, 65], [24_00, 31_00]],
  ['Jiffy Lube', 'transportation', [130, 260], [45_00, 110_00]],
  ['Nintendo', 'entertainment', [60, 300], [5_00, 60_00]],
  ['Grubhub', 'food', [2, 25], [15_00, 36_00]],
  ['Venmo to Priya Nair', 'transfer', [5, 50], [4_00, 60_00]],
  ['Ticketmaster', 'entertainment', [60, 500], [40_00, 190_00]],
  ['Old Navy', 'shopping', [40, 400], [15_00, 90_00]],
];

function createLife(seed) {
  const random = createRandom(seed);
  const today = addDays('2028-01-01', random.between(0, 365));
  const from = addMonths(today, -random.between(4, 24));
  const life = { ...random, today, from, terms: random.pick(CALENDARS), rows: [], bills: [] };

  life.pay = (merchant, category, date, amount_cents) => {
    const row = { merchant, category, date, amount_cents };
    return date >= from && date <= today && life.rows.push(row) ? [row] : [];
  };

  /** `priceOn` gives nothing for a date that is not charged. A bill runs if its latest date was. */
  life.bill = ([merchant, category], cadence, dates, [early, late], priceOn) => {
    const due = dates
      .filter((date) => addDays(date, -early) <= today)
      .map((date) => [date, priceOn(date)]);
    const charges = due
      .filter(([, price]) => price)
      .flatMap(([date, price]) =>
        life.pay(merchant, category, addDays(date, random.between(-early, late)), price),
      );
    if (due.at(-1)?.[1]) life.bills.push({ merchant, cadence, charges });
  };

  life.days = eachDay({ from: addDays(from, -31), to: addDays(today, 31) });
  life.inSession = (day) =>
    life.terms.some(([first, last]) => first <= day.slice(5) && day.slice(5) <= last);
  life.each = (ending) => life.days.filter((day) => day.endsWith(ending));
  life.monthly = () => life.each(`-${String(random.between(1, 28)).padStart(2, '0')}`);
  return life;
}

function keepHouse(life) {
  const rent = life.between(120, 260) * 5_00;
  const leaseYear = (day) => Number(addMonths(day, 4).slice(0, 4)) - 2026;
  const landlord = life.pick([
    ['Venmo to Priya Nair', 'transfer'],
    ['APPFOLIO *OAKSHADE APTS', 'housing'],
  ]);
  life.bill(landlord, 'monthly', life.each('-01'), [2, 3], (day) => rent + leaseYear(day) * 35_00);

  const season = (day) => 1 + 0.35 * Math.cos((Number(day.slice(5, 7)) - 1) * (Math.PI / 3));
  if (life.chance(0.6)) {
    life.bill(['SoCal Edison', 'housing'], 'monthly', life.monthly(), [2, 2], (day) =>
      Math.round(life.between(38_00, 50_00) * season(day)),
    );
  }
  if (life.chance(0.5)) {
    life.bill(
      ['VZWRLSS*APOCC VISB', 'other'],
      'monthly',
      life.monthly(),
      [0, 1],
      () => 55_12 + life.between(0, 40) + (life.chance(0.1) ? 10_00 : 0),
    );
  }
}

function subscribe(life) {
  for (const [merchant, category, [before, after]] of SUBSCRIPTIONS.filter(() =>
    life.chance(0.35),
  )) {
    const raisedOn = life.pick(life.days);
    let on = life.chance(0.7);
    life.bill([merchant, category], 'monthly', life.monthly(), [0, 2], (day) => {
      if (life.chance(on ? 0.06 : 0.2)) on = !on;
      return on && (day < raisedOn ? before : after);
    });
  }
  for (const [merchant, category, [before, after]] of MEMBERSHIPS.filter(() => life.chance(0.4))) {
    const raisedOn = life.pick(life.days);
    life.bill(
      [merchant, category],
      'yearly',
      life.each(life.pick(life.days).slice(4)),
      [0, 2],
      (day) => (day < raisedOn ? before : after),
    );
  }
}

function goToSchool(life) {
  const starts = life.days.filter((day) => life.terms.some(([first]) => day.endsWith(first)));
  const owed = life.between(900_00, 5200_00);
  life.bill(
    ['UC REGENTS EPAY', 'education'],
    'termly',
    starts,
    [12, 0],
    () => owed + life.between(0, 300_00),
  );
  if (life.chance(0.4)) life.bill(['Campus Rec', 'health'], 'termly', starts, [0, 9], () => 45_00);
  if (life.chance(0.3)) {
    const thursdays = life.days.filter((day) => weekdayOf(day) === 4);
    life.bill(
      ['EveryPlate', 'groceries'],
      'weekly',
      thursdays,
      [0, 1],
      (day) => (life.chance(0.93) || day > addDays(life.today, -7)) && 46_93,
    );
  }

  for (const day of starts)
    life.pay(
      'University Store',
      'education',
      addDays(day, life.between(-3, 20)),
      life.between(12_00, 260_00),
    );
  const bobaDay = life.between(1, 7);
  for (const day of life.days.filter(life.inSession)) {
    if (weekdayOf(day) < 6 && life.chance(0.8))
      life.pay('Peet’s Coffee', 'drink', day, life.pick([3_95, 3_95, 5_45]));
    if (weekdayOf(day) === bobaDay && life.chance(0.85)) life.pay('Gong Cha', 'drink', day, 6_25);
    if (life.chance(0.15)) life.pay('Panda Express', 'food', day, life.pick([9_87, 11_48, 13_09]));
    if (life.chance(0.03)) life.pay('Clipper', 'transportation', day, 20_00);
  }
}

function runErrands(life) {
  for (const [merchant, category, lasts, price] of ERRANDS) {
    const next = (day) => addDays(day, life.between(...lasts));
    for (let day = next(addDays(life.from, -lasts[1])); day <= life.today; day = next(day)) {
      life.pay(merchant, category, day, life.between(...price));
    }
  }
}

export function schoolYearHistory(seed) {
  const life = createLife(seed);
  for (const live of [keepHouse, subscribe, goToSchool, runErrands]) live(life);
  return life;
}
