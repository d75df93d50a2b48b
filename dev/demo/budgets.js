/** Three budgets, two goals, and a streak that today's check-in will extend. */
import { addDays } from '@quarterjar/rules/days';

const BUDGETS = { drink: 15_00, groceries: 45_00, food: 60_00 };
const MOODS = ['good', 'ok', 'good', 'rough', 'ok', 'good'];

export async function addBudgets({ student, today }) {
  for (const [category, cents] of Object.entries(BUDGETS)) {
    await student.post('/budgets', { category, weekly_cents: cents });
  }

  await student.post('/goals', {
    name: 'Road trip',
    target_cents: 400_00,
    saved_cents: 200_00,
    target_date: addDays(today, 70),
  });
  await student.post('/goals', {
    name: 'Rainy day fund',
    target_cents: 300_00,
    saved_cents: 85_00,
  });

  for (const [index, mood] of MOODS.entries()) {
    await student.post('/check-ins', { date: addDays(today, -1 - index), mood });
  }

  // The demo opens on Home, not on nudges about its own made-up history.
  for (const { id } of await student.list('/nudges')) {
    await student.patch(`/nudges/${id}`, { shown: true });
  }
}
