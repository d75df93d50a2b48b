/** Two splits: one friend has paid, one has paid part, and one's Zelle is waiting at the bank. */
import { addDays } from '@quarterjar/rules/days';
import { payBack, splitWith } from '../split.js';

export async function addPaybacks({ student, today }) {
  const buy = (daysAgo, merchant, category, amount_cents) =>
    student.addTransaction({ date: addDays(today, -daysAgo), merchant, category, amount_cents });
  const cash = (daysAgo, amount_cents) => ({
    kind: 'cash',
    amount_cents,
    date: addDays(today, -daysAgo),
  });

  const tickets = await buy(16, 'Ace of Spades', 'entertainment', 84_00);
  const concert = await splitWith(student, tickets, { Maya: 28_00, Jordan: 28_00 });
  await payBack(student, concert, 'Maya', cash(14, 28_00));
  await payBack(student, concert, 'Jordan', cash(10, 15_00));

  await splitWith(student, await buy(7, 'Thai Canteen', 'food', 54_00), { Maya: null, Sam: null });
}
