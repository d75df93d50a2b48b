/** Today's check-in, and the form that adds a note to it. */
import { streakOf } from '@quarterjar/rules/check-ins';
import { checkInChanges } from '@quarterjar/rules/schemas/check-ins';
import { spendingRows, totalSpent } from '@quarterjar/rules/spending';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { askToNotify } from '../stores/notifications';
import { toastSuccess } from '../stores/toast';
import { useFigures, useLedger, useRecords } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

const label = 'Your check-in';

const spentOn = (book, day) => totalSpent(spendingRows(book, { from: day, to: day }));

export function useCheckIn() {
  const ledger = useLedger();
  const today = useToday();
  const checkIns = useRecords('check_ins');

  return {
    checkIn: checkIns.find(({ date, completed }) => completed && date === today),
    streak: useMemo(() => streakOf(checkIns, today), [checkIns, today]),
    spentCents: useFigures(spentOn),
    async answer(mood) {
      const checkIn = { id: randomUUID(), date: today, mood, completed: true };
      await ledger.create('check_ins', checkIn, { label });
      toastSuccess('Checked in');
      await askToNotify();
    },
  };
}

export function useCheckInForm({ id, date, mood, note }, onDone) {
  const ledger = useLedger();
  return useSubmitForm({
    schema: checkInChanges,
    defaults: { mood, note: note ?? '' },
    async onSubmit(fields) {
      // Sent by date: if another phone checked in first, the server's record has another id.
      const request = { method: 'POST', url: '/check-ins', data: { date, ...fields } };
      await ledger.queue({ kind: 'check_ins', id, effect: 'patch', fields, request, label });
      toastSuccess('Saved your check-in');
      onDone();
    },
  });
}
