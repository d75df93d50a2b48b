/** When recommendations are made, and what the language model may do to them. */
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addJob } from '../app/core/jobs.js';
import { adviceJobsDone, purchase, studentWith, weekly } from './support/histories.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile({ settings: { SERVICE_TIMEOUT_MS: 1500 } });
const model = server.standIns.language;
beforeEach(() => model.reset());

const STEP = 'Stick to what you need until it starts fresh on Monday.';
const PLAIN = `Spending is at $120 this week, $20 over your $100 limit. ${STEP}`;

const overTheLimit = (profile) =>
  studentWith(server, [purchase(TODAY, 'Zara', 'shopping', 120_00)], profile);
const refresh = async (student) => (await student.post('/ai/recommendations')).data;
const topics = (advice) => advice.map(({ topic }) => topic);

test('the model’s wording is used until the figures move', async () => {
  const student = await overTheLimit();
  model.script('You’ve spent **$120.00** so far, which is $20 past your $100 limit.');

  const [worded] = await refresh(student);
  assert.equal(
    worded.text,
    `You’ve spent $120.00 so far, which is $20 past your $100 limit. ${STEP}`,
  );

  await student.buy();
  const [moved] = await student.list('/recommendations');
  assert.match(moved.text, /^Spending is at \$124\.50 this week, \$24\.50 over/);
});

test('an abbreviation in a merchant’s name does not end the sentence to reword', async () => {
  await refresh(await studentWith(server, weekly(4, [1, 3, 5], 'Mr. Pickle’s', 'food', 13_00)));

  assert.match(model.requests[0].messages.at(-1).content, /most often with Mr\. Pickle’s\.$/);
});

const TRUE_PART = 'You spent $120, which is $20 over your $100 limit.';
for (const [fault, reply] of Object.entries({
  'invents an amount': `${TRUE_PART} Save $45 next week.`,
  'spells out an invented amount': `${TRUE_PART} Save forty-five dollars next week.`,
  'invents a bare number': `${TRUE_PART} You usually spend 85.`,
  'invents a percentage': `${TRUE_PART} That is 20% of your aid.`,
  'swaps two true figures': 'You spent $100, which is $20 over your $120 limit.',
  'turns over into under': 'You spent $120, which is $20 under your $100 limit.',
  'changes the period': 'You spent $120 this month, which is $20 over your $100 limit.',
  scolds: `${TRUE_PART} That was irresponsible.`,
  'would cut a need': `${TRUE_PART} Try cutting back on groceries.`,
  declines: 'I’m sorry, but I can’t help with requests for financial advice.',
  'returns JSON': JSON.stringify({ text: TRUE_PART }),
  'returns nothing': '',
  'returns a web page': { body: '<html>Bad gateway</html>' },
  refuses: { status: 429 },
  hangs: { hang: true },
})) {
  test(`the plain sentence stands when the model ${fault}`, async () => {
    model.script(reply);
    const [{ text }] = await refresh(await overTheLimit());
    assert.equal(text, PLAIN);
    assert.equal(model.requests.length, 1);
  });
}

test('Refresh runs three times in a local day, even when asked in parallel', async () => {
  const student = await overTheLimit();
  const send = () => student.send('POST', '/ai/recommendations');
  assert.equal((await student.get('/recommendations')).refreshes_left, 3);

  const answers = await Promise.all(Array.from({ length: 6 }, send));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 429, 429, 429]);
  const { data, refreshes_left } = await student.get('/recommendations');
  assert.deepEqual([data.length, refreshes_left], [1, 0]);

  server.clock.set('2026-10-07T23:50:00-07:00');
  assertRefused(await send(), 429);
  server.clock.set('2026-10-08T00:10:00-07:00');
  assert.equal((await send()).body.refreshes_left, 2);
});

test('a failed run costs no refresh and keeps the old advice', async (t) => {
  const student = await overTheLimit();
  const before = await student.post('/ai/recommendations');
  t.mock.method(server.context.log, 'error', () => {});
  await server.db.raw('alter table advice_runs add constraint broken check (false) not valid');
  t.after(() => server.db.raw('alter table advice_runs drop constraint broken'));

  assertRefused(await student.send('POST', '/ai/recommendations'), 500);
  assert.deepEqual(await student.get('/recommendations'), before);
});

test('a run replaces the last one, and a dismissed finding stays away that week', async () => {
  const student = await overTheLimit();
  await student.buy({ merchant: 'Overdraft Fee', category: 'other', date: '2026-09-20' });
  const [, fees] = await refresh(student);

  await student.patch(`/recommendations/${fees.id}`, { dismissed: true });
  assert.deepEqual(topics(await student.list('/recommendations')), ['this_week']);
  server.clock.set('2026-10-11T23:00:00-07:00');
  assert.deepEqual(topics(await refresh(student)), ['this_week']);

  server.clock.set('2026-10-12T08:00:00-07:00');
  assert.deepEqual(topics(await refresh(student)), ['last_week', 'fees']);
  const kept = (await student.list('/changes')).filter(({ kind }) => kind === 'recommendations');
  assert.equal(kept.length, 2);
});

test('a finding dismissed while the model is writing stays dismissed', async () => {
  const student = await overTheLimit();
  const [{ id }] = await refresh(student);
  model.script(() =>
    student.patch(`/recommendations/${id}`, { dismissed: true }).then(() => PLAIN),
  );
  assert.deepEqual(await refresh(student), []);
});

test('the first advice comes unasked once there is enough data, and costs no refresh', async () => {
  const student = await studentWith(server, weekly(2, [1, 2, 4], 'DoorDash', 'food', 15_00));
  await student.buy();
  await adviceJobsDone(server);
  assert.deepEqual(await student.list('/recommendations'), []);

  await student.buy();
  await adviceJobsDone(server);
  const { data, notice, refreshes_left } = await student.get('/recommendations');
  assert.deepEqual([topics(data).includes('habit'), notice, refreshes_left], [true, null, 3]);

  model.reset();
  await student.buy();
  await adviceJobsDone(server);
  assert.equal(model.requests.length, 0);
});

test('the weekly run comes on each student’s own Monday, once', async () => {
  await server.db('profiles').delete();
  const [east, west] = [await overTheLimit({ tz: 'America/New_York' }), await overTheLimit()];
  async function tick(time) {
    server.clock.set(time);
    await addJob(server.db, 'queueWeeklyAdvice', {});
    await adviceJobsDone(server);
    const lists = await Promise.all([east, west].map((each) => each.list('/recommendations')));
    return [...lists.map(topics), model.requests.length];
  }

  assert.deepEqual(await tick('2026-10-11T20:01:00-07:00'), [[], [], 0]);
  assert.deepEqual(await tick('2026-10-11T21:01:00-07:00'), [['last_week'], [], 1]);
  assert.deepEqual(await tick('2026-10-12T00:01:00-07:00'), [['last_week'], ['last_week'], 2]);
  assert.deepEqual(await tick('2026-10-13T09:01:00-07:00'), [['last_week'], ['last_week'], 2]);
});
