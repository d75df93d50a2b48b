/** Dining dollars that are being used too slowly: about $180 would expire. */
import { addDays } from '@quarterjar/rules/days';

export async function addMealPlan({ student, today }) {
  await student.post('/meal-plan', {
    unit: 'dollars',
    expires_on: addDays(today, 70),
    balances: [
      { date: addDays(today, -21), amount: 544_00 },
      { date: addDays(today, -6), amount: 482_25 },
    ],
  });

  for (const [daysAgo, merchant, amount_cents] of [
    [5, 'Silo Market', 9_75],
    [2, 'Segundo Dining Commons', 12_50],
  ]) {
    const date = addDays(today, -daysAgo);
    const { id } = await student.addTransaction({ merchant, amount_cents, date, category: 'food' });
    await student.post('/meal-plan-charges', { transaction_id: id, unit: 'dollars' });
  }
}
