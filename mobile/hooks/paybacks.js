/** Settling what friends owe. */
import { isIncoming } from '@quarterjar/rules/attachments';
import { formatMoney, plainDollars } from '@quarterjar/rules/money';
import { friendsIn, spreadPayment } from '@quarterjar/rules/paybacks';
import { typedDollars } from '@quarterjar/rules/schemas/fields';
import {
  MAX_DECLINED,
  overpaymentProblem,
  paybackAmount,
  shrunkenPaybackProblem,
} from '@quarterjar/rules/schemas/paybacks';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { useBook, useLedger } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

function usePaybackWrites() {
  const ledger = useLedger();
  const today = useToday();
  const labelled = ({ amount_cents }) => ({ label: `Payback of ${formatMoney(amount_cents)}` });

  return {
    /** A transfer comes with the `row` that it arrived as. */
    async record(parts, kind, row) {
      for (const { split_id, share_id, amount_cents } of parts) {
        const payback = {
          id: randomUUID(),
          split_id,
          share_id,
          amount_cents,
          kind,
          date: today,
          transaction_id: row?.id ?? null,
        };
        if (row?.date < today) payback.date = row.date;
        await ledger.create('paybacks', payback, labelled(payback));
      }
    },
    async remove(paybacks) {
      for (const payback of paybacks)
        await ledger.remove('paybacks', payback.id, labelled(payback));
    },
  };
}

/** The three answers to a suggested payback. */
export function useSuggestionAnswers({ row, payers, recorded }) {
  const ledger = useLedger();
  const { splits } = useBook();
  const { record, remove } = usePaybackWrites();

  return {
    async accept({ name, debts }) {
      await record(spreadPayment(debts, -row.amount_cents), 'transfer', row);
      toastSuccess(`${name} paid you back ${formatMoney(-row.amount_cents)}`);
    },
    async matchRecorded() {
      await remove(recorded.paybacks);
      await record(recorded.paybacks, 'transfer', row);
      toastSuccess('Matched, so it counts once');
    },
    decline() {
      const splitId = payers[0]?.debts[0].split.id ?? recorded.paybacks[0].split_id;
      const { declined_ids: earlier = [] } = splits.find(({ id }) => id === splitId);
      const declined_ids = [...earlier, row.id].slice(-MAX_DECLINED);
      return ledger.update('splits', splitId, { declined_ids }, { label: row.merchant });
    },
  };
}

export function useDebtActions(debt) {
  const { record, remove } = usePaybackWrites();
  return {
    undo: (payback) => remove([payback]),
    async writeOff() {
      const amount = formatMoney(debt.owedCents);
      const message = 'It will count as your own spending, in the week of the purchase.';
      if (!(await confirm({ title: `Write off ${amount}?`, message, action: 'Write off' }))) return;
      await record(spreadPayment([debt], debt.owedCents), 'write_off');
      toastSuccess(`Wrote off ${amount}`);
    },
  };
}

export function usePaymentForm({ name, debts, owedCents }, onDone) {
  const { record } = usePaybackWrites();
  const form = useSubmitForm({
    schema: z.object({ cents: typedDollars(paybackAmount) }),
    defaults: { cents: plainDollars(owedCents) },
    async onSubmit({ cents }) {
      const message = overpaymentProblem(name, owedCents, cents);
      if (message) return form.setError('cents', { message });
      await record(spreadPayment(debts, cents), 'cash');
      toastSuccess(`${name} paid you back ${formatMoney(cents)}`);
      onDone();
    },
  });
  return form;
}

/** Which friends the money in the editor is from. A change is kept until the editor saves. */
export function usePayersDraft(editor) {
  const book = useBook();
  const { record, remove } = usePaybackWrites();
  const [draft, setDraft] = useState(null);

  const { claims, friends } = useMemo(() => {
    const claims = book.paybacks.filter((payback) => payback.transaction_id === editor.id);
    const paybacks = book.paybacks.filter((payback) => !claims.includes(payback));
    return { claims, friends: friendsIn({ ...book, paybacks }) };
  }, [book, editor.id]);

  const hasClaim = ({ debts }) =>
    debts.some(({ id }) => claims.some((claim) => claim.share_id === id));
  const chosen = draft ?? friends.filter(hasClaim).map(({ key }) => key);

  useEffect(() => editor.checkAmount((row) => !draft && shrunkenPaybackProblem(row, claims)));

  async function save(row, keys) {
    const debts = friends.filter(({ key }) => keys.includes(key)).flatMap((friend) => friend.debts);
    await remove(claims);
    if (isIncoming(row)) await record(spreadPayment(debts, -row.amount_cents), 'transfer', row);
  }

  return {
    friends: friends.filter((friend) => friend.owedCents > 0 || hasClaim(friend)),
    chosen,
    toggle(key) {
      const keys = chosen.includes(key)
        ? chosen.filter((other) => other !== key)
        : [...chosen, key];
      setDraft(keys);
      editor.form.clearErrors('amount_cents');
      editor.onSave('payback', (row) => save(row, keys), { changesWhatCounts: true });
    },
  };
}
