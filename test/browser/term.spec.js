import { linkBank } from '../../dev/link-bank.js';
import { expect, test } from './support/fixtures.js';

const RENT = { merchant: 'Rent', amount_cents: 700_00, category: 'housing' };

test('a student plans a term, lives by its figure, and is offered the next', async ({
  phone,
  server,
}) => {
  await phone.setTime('2027-01-04T12:00:00-08:00');
  const student = await server.signUp({ campus_id: 'davis' });
  await student.post('/bills', { ...RENT, cadence: 'monthly', next_date: '2027-02-01' });
  await student.post('/goals', { name: 'Trip', target_cents: 200_00, target_date: '2027-03-14' });
  await linkBank(server, student, {
    accounts: [{ balance: 3150 }, { mask: '0932', type: 'credit', balance: 150 }],
  });
  async function openBudgetsOn(day) {
    await phone.setTime(`${day}T13:00:00-08:00`);
    await phone.page.reload();
    await phone.openTab('Budgets');
  }

  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.tap(/Make it last until finals/);
  await phone.tap(/^Use bank balances: ?\$3,000.00/);
  await phone.fill({ 'Last day of the term': '2027-01-03' });
  await phone.tap('Save');
  await phone.sees('The term’s last day can’t be in the past.');
  await expect(phone.field('Card debt')).toHaveValue('150.00');
  await phone.fill({ 'Last day of the term': '2027-03-14' });
  await phone.tap('Save');

  await phone.tap(/Winter quarter.*Lasts through finals.*\$140 a week/);
  await expect(phone.page.getByRole('img', { name: /today to \$400 on Mar 14$/ })).toBeVisible();
  await phone.tap('Make $140 my weekly limit');
  await expect.poll(() => student.get('/profile')).toMatchObject({ weekly_limit_cents: 140_00 });

  await openBudgetsOn('2027-02-01');
  await student.buy({ merchant: 'Safeway', amount_cents: 560_00, date: '2027-01-20' });
  await student.buy({ ...RENT, date: '2027-02-01' });
  await phone.sees('Rent due Mon, Mar 1');
  await phone.sees('$140 a week');
  await phone.openTab('Home');
  await phone.sees('$700 kept out of the limit');
  await phone.ringShows('$0', '$140');

  await openBudgetsOn('2027-03-15');
  await phone.tap(/Plan your next term/);
  await phone.fill({ 'Last day of the term': '2027-06-06', 'Cash and checking': '$2,900' });
  await phone.tap('Save');
  await expect(phone.button(/Spring quarter.*\$66 a week/)).toBeVisible();
});

test('aid that comes late leaves a student short, with help on campus, offline too', async ({
  phone,
  server,
}) => {
  const student = await server.signUp({ campus_id: 'berkeley' });
  await phone.open(student);
  await phone.openTab('Budgets');
  await phone.tap(/Make it last until finals/);
  await phone.fill({ 'Last day of the term': '2026-12-15', 'Cash and checking': '100' });
  await phone.tap('+ Add income');
  await phone.fill({ Name: 'Financial aid', Amount: '2,900', Arrives: '2026-12-16' });
  await phone.tap('Save');
  await phone.sees('That is after the term’s last day.');
  await phone.fill({ Arrives: '2026-11-25' });
  await phone.tap('Save');

  await phone.tap(/Runs out Oct 14.*\$14 a week/);
  const tips = await student.list('/tips');
  for (const topic of ['pantry', 'calfresh', 'emergency_aid']) {
    await expect(phone.heading(tips.find((tip) => tip.topic === topic).title)).toBeVisible();
  }

  await phone.setOffline(true);
  await phone.tap('Edit term');
  await phone.fill({ 'Cash and checking': '1400' });
  await phone.tap('Save');
  await phone.sees('$200 a week');
  await phone.seesNo('Help on campus');
  await phone.setOffline(false);
  await expect.poll(() => student.get('/term')).toMatchObject({ weekly_cents: 200_00 });

  await phone.tap('Edit term');
  await phone.tap('Stop planning this term');
  await phone.tap('Stop');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.sees('Make it last until finals');
});
