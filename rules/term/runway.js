/** Whether a student's money lasts until the end of the term, and what they can spend each week. */
import { unpaidDues } from '../bills/figures.js';
import { billDues } from '../bills/payments.js';
import { addDays, eachDay } from '../days.js';
import { compareText, groupBy } from '../lists.js';
import { sumCents } from '../money.js';
import { SPENDING_KINDS } from '../spending.js';
import { balanceOf, moneyRows, sinceCount } from './cash.js';
import { findDoubleEntries } from './double-entries.js';
import { expectedIncome } from './income.js';
import { PACE_DAYS, weeklyPace } from './pace.js';
import { goalReserves, listUnscheduledGoals } from './reserves.js';

/** The kinds of record that the runway and the bills' figures read, besides six months of rows. */
export const RUNWAY_KINDS = ['terms', 'goals', ...SPENDING_KINDS];

const totalLeft = (dues = []) => sumCents(dues, (due) => due.leftCents);

const soonestFirst = (a, b) => compareText(a.date, b.date);

/** For each day, the money that would be free by its end if nothing but bills were paid. */
function freeByDay(days, balanceCents, incoming, outgoing) {
  const byDay = (dues) => groupBy(dues, (due) => (due.date < days[0] ? days[0] : due.date));
  const [coming, going] = [byDay(incoming), byDay(outgoing)];
  let free = balanceCents;
  return days.map((day) => (free += totalLeft(coming.get(day)) - totalLeft(going.get(day))));
}

/**
 * The tightest day sets the figure; `tightUntil` is that day when income eases things after it.
 * In the last days of a term the figure is all that there is.
 */
function safeWeekly(days, free) {
  const rates = free.map((cents, index) => Math.floor((cents * 7) / (index + 1)));
  const tightest = rates.lastIndexOf(Math.min(...rates));
  return {
    weeklyCents: Math.max(0, Math.min(rates[tightest], free.at(-1))),
    tightUntil: free.at(-1) > free[tightest] && rates[tightest] >= 0 ? days[tightest] : null,
  };
}

const matchBills = (book, term, rows) =>
  billDues(book.bills ?? [], rows, {
    from: addDays(term.counted_on, -PACE_DAYS),
    to: term.ends_on,
  });

/** Returns `book` with `duplicate_of` set on each bill or income entry that a bank row repeats. */
function markDoubleEntries(book, term) {
  const matchDues = (rows) => [
    ...matchBills(book, term, rows),
    ...expectedIncome(book, term, sinceCount(book, term, rows)),
  ];
  const bankIds = new Map(findDoubleEntries(moneyRows(book), matchDues));
  if (bankIds.size === 0) return book;
  const transactions = book.transactions.map((row) =>
    bankIds.has(row.id) ? { ...row, duplicate_of: bankIds.get(row.id) } : row,
  );
  return { ...book, transactions };
}

/**
 * Null without a term. `status` is "ended", "lasts", "runs_out" (at the student's pace) or "short"
 * (bills and goals alone take more than there is). `burnDown` is the free money at that pace.
 */
export function runwayFigures(storedBook, today) {
  const [term] = storedBook.terms ?? [];
  if (!term) return null;
  const endsOn = term.ends_on;
  if (endsOn < today) return { status: 'ended', endsOn };

  const book = markDoubleEntries(storedBook, term);
  const rows = moneyRows(book);
  const laterRows = sinceCount(book, term, rows);
  const balanceCents = balanceOf(book, term, laterRows);

  const inTerm = (due) => due.leftCents > 0 && due.date <= endsOn;
  const awaited = expectedIncome(book, term, laterRows).filter(inTerm).sort(soonestFirst);
  // Nobody knows when late money will come, so the figure does not lean on it.
  const income = awaited.filter((due) => due.date >= today);
  const dues = matchBills(book, term, rows);
  const bills = unpaidDues(book, today, dues).filter(inTerm).sort(soonestFirst);
  const goals = goalReserves(book, today, endsOn);

  const days = eachDay({ from: today, to: endsOn });
  const free = freeByDay(days, balanceCents, income, [...bills, ...goals]);
  const pace = weeklyPace(book, today, { rows, billPayments: dues.flatMap((due) => due.rows) });
  const burnDown = days.map((date, index) => ({
    date,
    cents: free[index] - Math.max(0, Math.ceil((pace.cents * (index + 1)) / 7) - pace.aheadCents),
  }));
  const runsOutOn = burnDown.find((day) => day.cents < 0)?.date ?? null;
  const shortCents = Math.max(0, -Math.min(...free));
  const outlook = runsOutOn ? 'runs_out' : 'lasts';

  return {
    status: shortCents > 0 ? 'short' : outlook,
    endsOn,
    countedOn: term.counted_on,
    daysLeft: days.length,
    ...safeWeekly(days, free),
    pace,
    runsOutOn,
    shortCents,
    balanceCents,
    incomeCents: totalLeft(income),
    billsCents: totalLeft(bills),
    goalsCents: totalLeft(goals),
    freeCents: free.at(-1),
    income,
    lateIncome: awaited.filter((due) => due.date < today),
    unscheduledGoals: listUnscheduledGoals(book, today),
    bills,
    // The bills that the figure allows for: those still to pay, and those paid lately.
    coveredBills: [
      ...new Set([...bills, ...dues.filter((due) => due.rows.length > 0)].map((due) => due.bill)),
    ],
    burnDown,
  };
}
