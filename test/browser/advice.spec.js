import { expect, test } from './support/fixtures.js';

test('advice is refreshed, follows the ring offline, is asked about and dismissed', async ({
  phone,
  server,
}) => {
  const student = await server.signUp();
  await student.buy({ merchant: 'Zara', category: 'shopping', amount_cents: 120_00 });
  await phone.open(student);
  await phone.openTab('Advice');
  await phone.sees('Still getting to know you');
  await phone.sees('3 refreshes left today');

  await phone.tap('Refresh');
  await phone.sees('Spending is $20 over your limit');
  await phone.sees('Heads up · Oct 5 – 11');
  await phone.sees('2 refreshes left today');

  await phone.tap(/^Ask about this/);
  await phone.sees('About this advice');
  await phone.tap('What should I do about this?');
  await phone.sees('Over limit this week: $20.00');
  await phone.tap('Close');

  await phone.setOffline(true);
  await phone.openTab('Home');
  await phone.addPurchase({ Amount: '9', Merchant: 'Taco truck' });
  await phone.tap('Spending is $29 over your limit');
  await phone.tap(/^Dismiss: Spending/);
  await phone.seesNo('Spending is $29 over your limit');

  await phone.setOffline(false);
  await expect.poll(() => student.list('/recommendations')).toEqual([]);
});

test('a refused question stays in the box, and Retry stores it once', async ({ phone, server }) => {
  const question = 'Can I afford a $60 concert?';
  const student = await server.signUp();
  await phone.open(student);
  await phone.tap('Chat');
  await phone.fill({ Message: 'a'.repeat(1200) });
  await phone.sees('1000 / 1000');

  let refuse;
  const refusal = new Promise((resolve) => (refuse = () => resolve({ status: 500 })));
  server.standIns.language.script(() => refusal);
  await phone.fill({ Message: question });
  await phone.field('Message').press('Enter');
  await expect(phone.field('Quarterjar is typing')).toBeVisible();
  refuse();
  await phone.sees('The assistant isn’t working right now. Please try again.');

  for (const name of ['Close', 'Chat']) await phone.tap(name);
  await expect(phone.field('Message')).toHaveValue(question);
  await phone.tap('Retry');
  await phone.sees('Left after that: $40.00');
  await phone.sees('49 of 50 questions left today');
  await expect(phone.field('Message')).toHaveValue('');
  expect(await student.list('/chat-messages')).toHaveLength(2);
});

test('a long thread opens at its end and pages back to its start', async ({ phone, server }) => {
  const student = await server.signUp();
  for (let number = 1; number <= 20; number += 1) {
    await student.post('/ai/chat', { text: `Question ${number}` });
  }
  await phone.open(student);
  await phone.tap('Chat');
  await expect(phone.text('Question 20')).toBeInViewport();

  await phone.page.getByRole('log').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    await expect(phone.text('Question 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await phone.tap('Am I on track?');
  await expect(phone.text('Safe per day: $20.00')).toBeInViewport();
});
