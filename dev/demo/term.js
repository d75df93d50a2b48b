/** Three bills with their payments, one with a price rise, and a term that just lasts. */
import { addDays, addMonths, daysBetween, weekOf } from '@quarterjar/rules/days';

const BILLS = [
  { merchant: 'Rent', category: 'housing', daysAgo: 12, paid: [650_00, 650_00, 650_00, 650_00] },
  { merchant: 'Mint Mobile', category: 'other', daysAgo: 26, paid: [25_00, 25_00, 25_00, 25_00] },
  { merchant: 'Netflix', category: 'entertainment', daysAgo: 17, paid: [8_99, 7_99, 7_99, 7_99] },
];

const ROOM_TO_SPARE_CENTS = 12_00;

export async function addBills({ student, today }) {
  for (const { daysAgo, paid, ...bill } of BILLS) {
    const lastPaid = addDays(today, -daysAgo);
    for (const [monthsAgo, amount_cents] of paid.entries()) {
      await student.addTransaction({
        ...bill,
        amount_cents,
        date: addMonths(lastPaid, -monthsAgo),
      });
    }
    const next = { amount_cents: paid[0], next_date: addMonths(lastPaid, 1) };
    await student.post('/bills', { ...bill, ...next, cadence: 'monthly', kept_out: true });
  }
}

export async function addTerm({ student, today }) {
  const paycheck = (days) => ({
    name: 'Paycheck',
    amount_cents: 312_50,
    date: addDays(today, days),
  });
  const plan = {
    ends_on: addDays(weekOf(today).from, 9 * 7 + 4),
    expected: [8, 22, 36, 50].map(paycheck),
  };

  // The money on hand is whatever covers the demo's own pace, which depends on the day.
  const bare = await student.put('/term', { ...plan, on_hand_cents: 0 });
  const weeks = (daysBetween(today, plan.ends_on) + 1) / 7;
  const toSpend = Math.round((bare.pace_cents + ROOM_TO_SPARE_CENTS) * weeks);
  const on_hand_cents = toSpend + bare.bills_cents + bare.goals_cents - bare.income_cents;
  await student.put('/term', { ...plan, on_hand_cents });
}
