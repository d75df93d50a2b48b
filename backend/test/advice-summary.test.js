/** What really goes over the wire to the language model, for a student who uses everything. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { adviceJobsDone, purchase, studentWith, weekly } from './support/histories.js';
import { serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

const student = await studentWith(
  server,
  [
    ...weekly(8, [1, 2, 4], 'Campus Café', 'drink', 4_37, { note: 'Date with Jordan' }),
    ...weekly(8, [2], 'Davis Counseling', 'health', 10_00),
    ...weekly(8, [3], 'Green Pharmacy', 'shopping', 3_00),
    purchase('2026-09-01', 'Green Pharmacy', 'health', 12_00),
    ...weekly(8, [5], 'Acme Payroll', 'income', -20_00),
    ...weekly(8, [5], 'Ally Savings', 'transfer', 20_00, { transfer_kind: 'own' }),
    ...weekly(8, [6], 'Venmo to Sam Lee', 'food', 12_00),
    ...weekly(8, [7], 'Arcade acct 99887766 pat@example.com', 'entertainment', 11_00),
    purchase('2026-09-16', 'Tattoo Parlor', 'shopping', 61_13),
    purchase('2026-08-20', 'Spotify', 'entertainment', 5_99),
    purchase('2026-09-20', 'Spotify', 'entertainment', 6_99),
    ...weekly(20, [1], 'Old Haunt', 'other', 7_77).slice(0, 6),
  ],
  { campus_id: 'davis' },
);
const monthly = (merchant, category, amount_cents, next_date) =>
  student.post('/bills', { merchant, category, amount_cents, next_date, cadence: 'monthly' });
await monthly('Spotify', 'entertainment', 6_99, '2026-10-20');
await monthly('Zelle to Lena Ortiz', 'housing', 700_00, '2026-11-01');
await monthly('Nurx', 'health', 15_00, '2026-10-25');
await student.post('/budgets', { category: 'drink', weekly_cents: 25_00 });
await student.post('/goals', { name: 'Ski trip', target_cents: 400_00 });
await student.post('/splits', {
  transaction_id: (await student.buy({ merchant: 'Thai Canteen', amount_cents: 54_00 })).id,
  shares: [{ id: randomUUID(), friend: 'Priya', amount_cents: 48_00 }],
});
await student.post('/meal-plan', {
  unit: 'dollars',
  expires_on: '2026-10-27',
  balances: [
    { date: '2026-09-27', amount: 330_00 },
    { date: TODAY, amount: 280_00 },
  ],
});
await student.put('/term', { ends_on: '2026-11-03', on_hand_cents: 821_99, expected: [] });
await adviceJobsDone(server);

const answerTo = async (text) => (await student.post('/ai/chat', { text })).text;

test('the model gets totals, and no purchase, note, person, address or account', async () => {
  await student.post('/ai/recommendations');
  await answerTo('How much did I spend on Sep 16?');
  const wire = JSON.stringify(server.standIns.language.requests);

  const expected = `Weekly limit: $100 | Drink, weekly budget: $25 | Drink, September: $56.81
    | Week of Sep 28 – Oct 4: $49.11 | Saturdays, last 90 days: $96 | Ski trip | AggieCard
    | Campus Café, last 90 days: $104.88 in 24 visits`;
  for (const fact of expected.split(/\s+\| /)) assert.ok(wire.includes(fact), fact);

  const secrets = `Jordan Counseling Pharmacy Payroll Ally Sam Lena Priya Nurx Tattoo Canteen Haunt
    61.13 99887766 pat@ ${student.email} ${student.id}`;
  for (const secret of secrets.split(/\s+/)) assert.ok(!wire.includes(secret), secret);
});

test('recommendations know the runway, bills, paybacks and the meal plan', async () => {
  const { data } = await student.post('/ai/recommendations');
  const on = (topic) => data.find((each) => each.topic === topic);

  assert.match(on('runway').text, /runs out around .* Keeping to \$25 a week gets you to Nov 3/);
  assert.equal(on('runway').tip.topic, 'pantry');
  assert.equal(on('bills').title, 'Spotify now costs $12 more a year');
  assert.equal(on('owed').title, 'You’re owed $48');
  assert.equal(on('meal_plan').title, '$180 of your meal plan may go unused');
  const stakes = data.map((each) => each.stake_cents);
  assert.deepEqual(
    stakes,
    stakes.toSorted((a, b) => b - a),
  );
});

test('chat knows them too', async () => {
  assert.match(await answerTo('Will my money last until finals?'), /\$25 a week/);
  assert.match(
    await answerTo('What bills are coming?'),
    /Spotify, \$6\.99 on Oct 20; Housing bill, \$700/,
  );
  assert.match(await answerTo('Who owes me?'), /\$48 by 1 friend/);
  assert.match(await answerTo('How is my meal plan?'), /\$280 left through Oct 27/);

  server.clock.set('2026-10-07T15:00:00-07:00');
  await student.put('/term', { ends_on: '2026-11-03', on_hand_cents: 621_99, expected: [] });
  assert.match(await answerTo('Can I afford a $20 game?'), /^Not safely.* need \$100 more/);
});
