/**
 * Histories from a day-by-day simulation: names are invented, billers follow billing systems, and
 * shops follow popularity. The finder was tuned on these.
 */
import { addDays, daysBetween, eachDay, weekdayOf } from '@quarterjar/rules/days';
import { createRandom } from '../../../dev/random.js';

const SYLLABLES =
  'ba cor del fen gro hal ix jun kel lum mor nov oak pim qua ris sol tav ul ver wyn zed'.split(' ');

function createWorld(seed) {
  const random = createRandom(seed);
  const unit = () => random.between(1, 9999) / 10_000;
  const bell = () => Math.sqrt(-2 * Math.log(unit())) * Math.cos(2 * Math.PI * unit());
  return {
    ...random,
    around: (cents, spread) => Math.max(50, Math.round(cents * Math.exp(spread * bell()))),
    name: () =>
      [0, 1, 2]
        .map(() => random.pick(SYLLABLES))
        .join('')
        .toUpperCase(),
  };
}

/** Each billing system says whether it charges on a day, given the day that the student signed up. */
const SYSTEMS = {
  anniversary: (day, start) =>
    day.slice(8) === start.slice(8) ||
    (addDays(day, 1).endsWith('01') && day.slice(8) < start.slice(8)),
  firstOfMonth: (day) => day.endsWith('01'),
  thirtyDays: (day, start) => daysBetween(start, day) % 30 === 0,
  sevenDays: (day, start) => daysBetween(start, day) % 7 === 0,
  quarters: (day) => ['09-15', '12-15', '03-15'].includes(day.slice(5)),
  semesters: (day) => ['08-14', '01-10'].includes(day.slice(5)),
  renewal: (day, start) => day.slice(5) === start.slice(5),
};

/** `dollars` is the range of the list price, `spread` the noise on it, `lag` the most days late. */
const BILLERS = [
  {
    cadence: 'monthly',
    systems: ['anniversary', 'thirtyDays'],
    categories: ['entertainment', 'other', 'health', 'education', 'food', 'shopping'],
    dollars: [2, 30],
    spread: 0,
    lag: 2,
    most: 4,
  },
  {
    cadence: 'monthly',
    systems: ['anniversary'],
    categories: ['entertainment', 'other'],
    dollars: [5, 70],
    spread: 0.03,
    lag: 2,
    most: 1,
  },
  {
    cadence: 'monthly',
    systems: ['firstOfMonth'],
    categories: ['housing', 'transfer'],
    dollars: [550, 1500],
    spread: 0,
    lag: 4,
    most: 1,
  },
  {
    cadence: 'monthly',
    systems: ['anniversary', 'thirtyDays'],
    categories: ['housing'],
    dollars: [20, 110],
    spread: 0.18,
    lag: 3,
    most: 2,
  },
  {
    cadence: 'weekly',
    systems: ['sevenDays'],
    categories: ['groceries', 'health', 'education', 'transportation'],
    dollars: [8, 70],
    spread: 0,
    lag: 1,
    most: 1,
  },
  {
    cadence: 'termly',
    systems: ['quarters', 'semesters'],
    categories: ['education'],
    dollars: [300, 7000],
    spread: 0.05,
    lag: 10,
    most: 1,
  },
  {
    cadence: 'termly',
    systems: ['quarters', 'semesters'],
    categories: ['transportation', 'health', 'other'],
    dollars: [30, 900],
    spread: 0,
    lag: 14,
    most: 1,
  },
  {
    cadence: 'yearly',
    systems: ['renewal'],
    categories: ['other', 'entertainment', 'shopping', 'education'],
    dollars: [12, 180],
    spread: 0,
    lag: 3,
    most: 2,
  },
];

/** A bank transfer waits for Monday. */
const onBusinessDay = (day) => (weekdayOf(day) > 5 ? addDays(day, 8 - weekdayOf(day)) : day);

function runBiller(world, { cadence, systems, categories, dollars, spread, lag }, days) {
  const [name, category, isDue] = [
    world.name(),
    world.pick(categories),
    SYSTEMS[world.pick(systems)],
  ];
  const describe = world.pick([
    () => name,
    () => `${name}.COM`,
    () => `PAYPAL *${name}`,
    () => `${name} ${world.between(10_000, 99_999)}`,
  ]);
  const posts = world.chance(0.4) ? onBusinessDay : (day) => day;
  const tax = world.pick([1, 1, 1.0725]);
  const start = world.chance(0.6) ? addDays(days[0], -world.between(0, 364)) : world.pick(days);
  const end = world.chance(0.15) ? world.pick(days) : null;
  let price = world.between(...dollars) * 100 - world.pick([0, 1]);

  const charges = [];
  let stopped = false;
  for (const day of days.filter((each) => each >= start && isDue(each, start))) {
    stopped = Boolean(end) && day > end;
    if (stopped || world.chance(0.02)) continue;
    if (world.chance({ weekly: 0.01, monthly: 0.04, termly: 0.12, yearly: 0.3 }[cadence])) {
      price += Math.ceil((price * world.between(3, 18)) / 10_000) * 100;
    }
    const retried = world.chance(0.03) ? world.between(2, 5) : 0;
    const date = posts(addDays(day, world.between(0, lag) + retried));
    const charge = {
      merchant: describe(),
      category,
      date,
      amount_cents: world.around(price * tax, spread),
    };
    if (date <= days.at(-1)) charges.push(charge);
  }
  return { merchant: name, cadence, charges, stopped };
}

const TRADES = [
  ['drink', 5_00],
  ['drink', 6_00],
  ['food', 11_00],
  ['food', 14_00],
  ['food', 22_00],
  ['groceries', 32_00],
  ['shopping', 35_00],
  ['transportation', 16_00],
  ['entertainment', 18_00],
  ['health', 14_00],
  ['education', 25_00],
  ['transfer', 20_00],
];

function openShop(world) {
  const [category, usual] = world.pick(TRADES);
  const menu = [0, 1, 2].map(() => Math.round(world.around(usual, 0.25) / 25) * 25);
  const hasMenu = world.chance(['food', 'drink'].includes(category) ? 0.7 : 0.15);
  const merchant = world.pick([`SQ *${world.name()} DAVIS CA`, world.name()]);
  return (date) => ({
    merchant,
    category,
    date,
    amount_cents: hasMenu ? world.pick(menu) : world.around(usual, 0.45),
  });
}

/** The nth most popular shop gets about 1/n of the visits, and two are part of the weekly round. */
function goShopping(world, days) {
  const shops = Array.from({ length: 70 }, () => openShop(world));
  const rounds = [0, 1].map(() => ({ weekday: world.between(1, 7), visit: openShop(world) }));
  return days.flatMap((day) => [
    ...shops.filter((_, rank) => world.chance(0.6 / (rank + 1) ** 1.2)).map((visit) => visit(day)),
    ...rounds
      .filter(({ weekday }) => weekday === weekdayOf(day) && world.chance(0.8))
      .map(({ visit }) => visit(day)),
  ]);
}

/** `{today, rows, bills}`. A bill stops being one when its first charge fails to come. */
export function simulatedHistory(seed) {
  const world = createWorld(seed);
  const today = addDays('2027-01-01', world.between(0, 364));
  const days = eachDay({ from: addDays(today, -world.between(90, 730)), to: today });
  const bills = BILLERS.flatMap((biller) =>
    Array.from({ length: world.between(0, biller.most) }, () => runBiller(world, biller, days)),
  );
  return {
    today,
    rows: [...goShopping(world, days), ...bills.flatMap((bill) => bill.charges)],
    bills: bills.filter((bill) => !bill.stopped),
  };
}
