/** Budgets, goals, check-ins and tips. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { loadContent } from '../app/campuses/commands.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile();

test('a category has one budget, whichever phone sets it', async () => {
  const student = await server.signUp();
  await student.post('/budgets', { id: randomUUID(), category: 'food', weekly_cents: 20_00 });
  const food = await student.post('/budgets', { category: 'food', weekly_cents: 30_00 });
  assert.deepEqual(await student.list('/budgets'), [{ ...food, weekly_cents: 30_00 }]);

  const drink = await student.post('/budgets', { category: 'drink', weekly_cents: 5_00 });
  assertRefused(await student.send('PATCH', `/budgets/${drink.id}`, { category: 'food' }), 409);
  await student.delete(`/budgets/${food.id}`);
  assert.deepEqual(await student.list('/budgets'), [drink]);
});

test('deposits from two phones both count, and a retry does not', async () => {
  const student = await server.signUp();
  const goal = await student.post('/goals', { name: ' Spring trip ', target_cents: 400_00 });
  assert.deepEqual([goal.name, goal.saved_cents, goal.target_date], ['Spring trip', 0, null]);

  const deposits = [20_00, 5_50].map((cents) => ({ id: randomUUID(), amount_cents: cents }));
  await Promise.all(
    [...deposits, ...deposits].map((body) => student.post(`/goals/${goal.id}/deposits`, body)),
  );
  const renamed = await student.patch(`/goals/${goal.id}`, { name: 'Tahoe' });
  assert.deepEqual(renamed, { ...goal, name: 'Tahoe', saved_cents: 25_50 });
});

test('no more can be taken out of a goal than it holds', async () => {
  const student = await server.signUp();
  const goal = await student.post('/goals', {
    name: 'Bike',
    target_cents: 90_00,
    saved_cents: 10_00,
  });
  const takeOut = (cents) =>
    student.send('POST', `/goals/${goal.id}/deposits`, { id: randomUUID(), amount_cents: -cents });

  assertRefused(await takeOut(10_01), 400, 'amount_cents');
  assert.equal((await takeOut(10_00)).body.saved_cents, 0);
});

test('a day has one check-in, and one made offline may arrive days later', async () => {
  const student = await server.signUp();
  await student.post('/check-ins', { date: '2026-10-04', mood: 'ok' });
  await student.post('/check-ins', { date: TODAY, mood: 'good' });
  const { id } = await student.post('/check-ins', { date: TODAY, mood: 'ok', note: ' Rent day ' });
  await student.patch(`/check-ins/${id}`, { mood: 'rough' });

  assert.deepEqual(
    (await student.list('/check-ins')).map((each) => [
      each.date,
      each.mood,
      each.note,
      each.completed,
    ]),
    [
      ['2026-10-04', 'ok', null, true],
      [TODAY, 'rough', 'Rent day', true],
    ],
  );
});

test('bad input names its field and stores nothing', async () => {
  const student = await server.signUp();
  const sound = {
    '/budgets': { category: 'food', weekly_cents: 20_00 },
    '/goals': { name: 'Bike', target_cents: 90_00 },
    '/check-ins': { date: TODAY, mood: 'good' },
  };
  for (const [path, field, value] of [
    ['/budgets', 'category', 'income'],
    ['/budgets', 'weekly_cents', 0],
    ['/budgets', 'weekly_cents', 19.99],
    ['/budgets', 'weekly_cents', 10_000_01],
    ['/goals', 'name', '  '],
    ['/goals', 'target_cents', -1],
    ['/goals', 'target_date', '2027-02-30'],
    ['/goals', 'saved_cents', -1],
    ['/check-ins', 'date', '2026-10-08'],
    ['/check-ins', 'mood', 'great'],
    ['/check-ins', 'note', 'a'.repeat(501)],
  ]) {
    assertRefused(await student.send('POST', path, { ...sound[path], [field]: value }), 400, field);
    assert.deepEqual(await student.list(path), []);
  }
});

test('each campus has eight tips or more and the UC-wide ones, with no prices or hours', async () => {
  const student = await server.signUp();
  for (const { id } of await student.list('/campuses')) {
    await student.patch('/profile', { campus_id: id });
    const tips = await student.list('/tips');
    assert.ok(tips.filter((tip) => !tip.shared_label).length >= 8, id);
    assert.ok(
      tips.some((tip) => tip.shared_label === 'UC-wide'),
      id,
    );
    for (const tip of tips) {
      assert.equal(tip.campus_id, id);
      assert.doesNotMatch(`${tip.title} ${tip.body}`, /\$|\d ?[ap]\.?m\b/i);
      if (tip.source_url) assert.match(new URL(tip.source_url).hostname, /\.edu$/);
    }
  }

  await student.patch('/profile', { campus_id: null });
  assert.deepEqual(await student.list('/tips'), []);
});

test('tips for the biggest categories come first, and keep their ids over a restart', async () => {
  const student = await server.signUp({ campus_id: 'davis' });
  await student.buy({ category: 'food', amount_cents: 30_00 });
  await student.buy({ category: 'shopping', amount_cents: 45_00 });
  await student.buy({ category: 'health', amount_cents: 90_00, date: '2026-06-01' });

  const tips = await student.list('/tips');
  assert.deepEqual(
    tips.slice(0, 3).map((tip) => tip.category),
    ['shopping', 'food', 'transportation'],
  );
  await loadContent(server.context);
  assert.deepEqual(await student.list('/tips'), tips);
});

test('a second check-in without a note keeps the stored note', async () => {
  const student = await server.signUp();
  await student.post('/check-ins', { date: TODAY, mood: 'ok', note: 'Rent was due' });
  const checkIn = await student.post('/check-ins', { date: TODAY, mood: 'good' });
  assert.deepEqual([checkIn.mood, checkIn.note], ['good', 'Rent was due']);
});
