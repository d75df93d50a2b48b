import {
  aStudent,
  fill,
  openApp,
  openTab,
  ringShows,
  sees,
  startPurchase,
  tap,
  TODAY,
} from './support/app';
import { setOnline } from './support/device';

test('with no connection, a student splits a pizza, takes a payment and uses a swipe', async () => {
  const student = aStudent();
  student.put('meal_plans', {
    id: 'plan',
    unit: 'swipes',
    expires_on: '2026-10-16',
    balances: [{ date: TODAY, amount: 21 }],
    covered_ids: [],
  });
  await openApp(student);
  await ringShows('$0', '$100');
  await setOnline(false);

  await startPurchase({ Amount: '10', Merchant: 'Pizza' }, 'Food');
  await tap('Split with friends');
  await tap('Another friend');
  await fill({ 'Name of friend 1': 'Maya', 'Name of friend 2': 'Sam' });
  await tap('Done');
  await sees('Your share is $3.34');
  await tap('Save');
  await ringShows('$3.34', '$100');

  await openTab('Budgets');
  await tap('Use a swipe');
  await sees('2 swipes a day');

  await tap(/^Owed to you/);
  await tap(/^Maya/);
  await tap('Record a payment');
  await fill({ Amount: '3' });
  await tap('Save');
  await sees('Owes you $0.33');
});
