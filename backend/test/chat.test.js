import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { questionLimit } from '../app/chat/commands.js';
import { studentWith, weekly } from './support/histories.js';
import { assertRefused, serverForFile, TODAY } from './support/server.js';

const server = await serverForFile({ settings: { SERVICE_TIMEOUT_MS: 1500 } });
const model = server.standIns.language;
beforeEach(() => model.reset());

/** $43 spent this week, of $100. September had 13 coffees, 4 deliveries and 5 grocery runs. */
const HISTORY = [
  ...weekly(15, [1, 3, 4], 'Campus Café', 'drink', 4_50),
  ...weekly(15, [5], 'DoorDash', 'food', 21_30),
  ...weekly(15, [2], 'Trader Joe’s', 'groceries', 34_00),
];
const LIE = 'You spent $999.99 on that.';

const aStudent = () => studentWith(server, HISTORY);
const ask = (student, text, more) => student.post('/ai/chat', { text, ...more });

test('the computed answer is the reply when the model only returns wrong figures', async () => {
  model.script(LIE, LIE);
  const reply = await ask(await aStudent(), 'Can I afford a forty dollar concert?');

  assert.equal(
    reply.text,
    'Yes. You have $57 left of your $100 limit this week. Spending $40 would leave $17.',
  );
});

test('a follow-up inherits the subject of the stored question', async () => {
  const student = await aStudent();
  await ask(student, 'How much went on groceries last month?');

  assert.equal((await ask(student, 'And in August?')).text, 'Groceries came to $136 in August.');
});

test('a reply that reverses a comparison is replaced', async () => {
  const reversed = 'You spent $43 this week, $25.80 more than last week.';
  model.script(reversed, reversed);
  const reply = await ask(await aStudent(), 'Am I spending more than last week?');

  assert.match(reply.text, /\$25\.80 less than/);
});

test('a true reply is kept, with a label for each of its figures', async () => {
  model.script('Coffee ran you $58.50 last month. You still have 57 dollars this week.');
  const reply = await ask(await aStudent(), 'How much went on coffee last month?');

  assert.equal(
    reply.text,
    'Coffee ran you $58.50 last month. You still have 57 dollars this week.',
  );
  assert.deepEqual(reply.figures, [
    { label: 'Drink, September', cents: 58_50 },
    { label: 'Left this week', cents: 57_00 },
  ]);
  assert.equal(model.requests.length, 1);
});

test('a wrong figure gets one more try, and then its sentence is left out', async () => {
  const student = await aStudent();
  model.script(LIE, 'Put $75 aside first.');
  const mended = await ask(student, 'I got $75 for my birthday. Ideas?');
  assert.equal(mended.text, 'Put $75 aside first.');
  assert.deepEqual(mended.figures, [{ label: 'From your message', cents: 75_00 }]);

  const lies = [
    '$9,999',
    '＄412',
    '412 bucks',
    'USD 412',
    '412$',
    'four hundred dollars',
    '$57k',
    '$57 million',
    '41.20',
    '412',
    '12%',
    'hundreds',
  ];
  for (const lie of lies) {
    model.script(LIE, `Nice week. You could save ${lie} soon. You have $57 left.`);
    assert.equal((await ask(student, 'Thoughts?')).text, 'Nice week. You have $57 left.', lie);
  }
});

test('true figures don’t excuse a wrong answer', async () => {
  const student = await aStudent();
  model.script('Yes, $60 fits your $100 limit.', 'Sure, you can afford it.');
  assert.match((await ask(student, 'Can I afford a $60 concert?')).text, /^Not within/);

  model.script('You spent $100 on coffee.', 'You spent $100 on coffee.');
  assert.match((await ask(student, 'How much went on coffee last month?')).text, /\$58\.50/);

  model.script('You have $57 left.', 'You have $57 left.');
  assert.match((await ask(student, 'Where can I cut back?')).text, /One fewer delivery/);
});

test('junk never reaches the thread', async () => {
  const student = await aStudent();
  for (const junk of [
    '',
    '{"answer": "fine"}',
    '<p>Hello</p>',
    'Bad \u0000 byte',
    '?!?!',
    'Never scold.',
  ]) {
    model.script(junk, junk);
    assert.match((await ask(student, 'Thoughts?')).text, /^I couldn’t answer that.* \$57 left/);
  }
});

test('a slow or refused call stores and costs nothing, and a retry stores once', async () => {
  const student = await aStudent();
  const question = { id: randomUUID(), text: 'Hi' };
  const send = () => student.send('POST', '/ai/chat', question);

  model.script({ hang: true }, { status: 500 });
  assertRefused(await send(), 504);
  assertRefused(await send(), 502);
  assert.deepEqual(await student.list('/chat-messages'), []);

  const replies = [...(await Promise.all([send(), send()])), await send()];
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  const { data, questions_left } = await student.get('/chat-messages');
  assert.deepEqual([data.map(({ role }) => role), questions_left], [['assistant', 'user'], 49]);
});

test('the thread is paged, and a follow-up sees the recent turns', async () => {
  const student = await aStudent();
  model.script('First reply.', 'Second reply.');
  await ask(student, 'First question');
  await ask(student, 'Second question');

  assert.deepEqual(
    model.requests[1].messages.slice(1).map(({ content }) => content),
    ['First question', 'First reply.', 'Second question'],
  );
  const newer = await student.get('/chat-messages?limit=3');
  const older = await student.get(`/chat-messages?limit=3&cursor=${newer.next_cursor}`);
  assert.deepEqual(
    [...newer.data, ...older.data].map(({ text }) => text),
    ['Second reply.', 'Second question', 'First reply.', 'First question'],
  );
  assert.equal(older.next_cursor, null);
});

test('a question about a recommendation carries it to the model and into the thread', async () => {
  const student = await aStudent();
  const [{ id, title, text }] = (await student.post('/ai/recommendations')).data;

  await ask(student, 'Why?', { context_rec_id: id });

  assert.ok(model.requests.at(-1).messages.at(-1).content.includes(text));
  const [, question] = await student.list('/chat-messages');
  assert.deepEqual([question.context_rec_id, question.context], [id, { title, category: 'food' }]);
  const stranger = await server.signUp();
  assertRefused(await stranger.send('POST', '/ai/chat', { text: 'Why?', context_rec_id: id }), 404);
});

test('"it" refers to the category of the recommendation in context', async () => {
  const student = await aStudent();
  await student.post('/budgets', { category: 'drink', weekly_cents: 5_00 });
  const { data } = await student.post('/ai/recommendations');
  const { id } = data.find(({ kind }) => kind === 'overspend');

  const reply = await ask(student, 'How much went on it last month?', { context_rec_id: id });

  assert.equal(reply.text, 'Drink came to $58.50 in September.');
});

test('a message has 1 to 1,000 characters, and a day has 50 of them', async () => {
  const student = await aStudent();
  const send = (text) => student.send('POST', '/ai/chat', { text });
  assertRefused(await send('  '), 400, 'text');
  assertRefused(await send('a'.repeat(1001)), 400, 'text');

  for (let used = 0; used < 49; used += 1) {
    await questionLimit.take(server.context, { id: student.id, today: TODAY });
  }
  assert.equal((await send('9'.repeat(1000))).body.questions_left, 0);
  assertRefused(await send('One more?'), 429);
  server.clock.set('2026-10-08T00:10:00-07:00');
  assert.equal((await send('Morning!')).status, 200);
});
