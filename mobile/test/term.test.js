import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aStudent, openApp, openTab, sees, tap, TODAY } from './support/app';
import { tray } from './support/notifications';
import { server } from './support/server';

test('the runway draws, and the system holds a reminder before each rent', async () => {
  const student = aStudent();
  const createdAt = `${TODAY}T00:00:00Z`;
  student.put('terms', {
    id: 'term',
    ends_on: '2026-12-15',
    on_hand_cents: 3000_00,
    expected: [],
    counted_on: TODAY,
    counted_at: createdAt,
  });
  student.put('bills', {
    id: 'rent',
    merchant: 'Rent',
    amount_cents: 700_00,
    category: 'housing',
    cadence: 'monthly',
    next_date: '2026-11-01',
    remind_days: 2,
    created_at: createdAt,
  });
  server.routes['GET /bills/suggestions'] = () => ({ data: [] });
  tray.reset({ answer: true });

  await openApp(student);
  await waitFor(() =>
    expect(
      [...tray.scheduled.values()]
        .filter(({ content }) => content.title === 'Rent is due in 2 days')
        .map(({ trigger }) => new Date(trigger.timestamp)),
    ).toEqual([new Date(2026, 9, 30, 12), new Date(2026, 10, 29, 12), new Date(2026, 11, 30, 12)]),
  );

  await openTab('Budgets');
  await tap(/Lasts through finals/);
  await sees('Make $160 my weekly limit');
  fireEvent(screen.getByText('Dec 15'), 'layout', { nativeEvent: { layout: { width: 280 } } });
  expect(
    screen.getByRole('img', { name: /to \$600 on Dec 15$/ }).findAllByType('RNSVGPath'),
  ).toHaveLength(3);
});
