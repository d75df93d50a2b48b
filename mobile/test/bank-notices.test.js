import { aStudent, openApp, sees, tap } from './support/app';

const BANK = { institution_name: 'Redwood Credit Union', status: 'active', accounts: [] };

test('Settings flags a bank whose Plaid Item was removed', async () => {
  const student = aStudent();
  student.put('bank_items', { ...BANK, status: 'unlinked' });
  await openApp(student);
  await tap('Settings');
  await sees('Needs you to sign in');
});

test('the duplicate sheet explains that a pending bank row is not counted yet', async () => {
  const student = aStudent();
  student.put('bank_items', BANK);
  const bankRow = student.buy({ source: 'bank', pending: true });
  student.buy({ duplicate_of: bankRow.id });
  await openApp(student);
  await tap('Review');
  await sees(/counts once it posts/);
});
