/** The logic of the transaction editor. */
import { bankRowForm, entryForm, toFields } from '@quarterjar/rules/entry-form';
import { formatMoney } from '@quarterjar/rules/money';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { useLedger, useRecords } from './data';
import { useSubmitForm } from './form';
import { useToday } from './today';

/** What a new entry has on screen until the server's record arrives. */
const UNCONFIRMED = { currency: 'USD', pending: false, duplicate_of: null };

const labelOf = ({ merchant, amount_cents: cents, currency }) =>
  `${merchant}, ${formatMoney(Math.abs(cents), currency)}`;

/** Only edited fields are sent, so that another device's change to the others stands. */
function editedFields(entry, before, today) {
  const after = toFields(entry, today);
  const differs = (name) => JSON.stringify(after[name]) !== JSON.stringify(before[name]);
  const isEdited = ([name]) => differs(name) || (name === 'amount_cents' && differs('direction'));
  return Object.fromEntries(Object.entries(entry).filter(isEdited));
}

/** Edits `transaction`, or adds one from a `draft`, which is any part of a transaction. */
export function useEditor({ transaction, draft = {}, source, onDone }) {
  const ledger = useLedger();
  const today = useToday();
  const [id] = useState(() => transaction?.id ?? randomUUID());
  const [steps, setSteps] = useState({});
  const [amountChecks] = useState(() => new Set());
  const stepsToRun = Object.values(steps).filter(Boolean);

  const isOfRow = (record) => record.transaction_id === id;
  const split = useRecords('splits').find(isOfRow);
  const charge = useRecords('meal_plan_charges').find(isOfRow);
  const fromBank = transaction?.source === 'bank';
  // After a flight west, a saved row can be dated a day that has not come yet.
  const latestDay = transaction?.date > today ? transaction.date : today;
  const schema = useMemo(
    () => (fromBank ? bankRowForm : entryForm(latestDay)),
    [fromBank, latestDay],
  );
  const defaults = toFields(transaction ?? draft, today);

  async function save(entry) {
    const saved = { ...UNCONFIRMED, id, source, ...transaction, ...entry };
    const message = [...amountChecks].map((check) => check(saved)).find(Boolean);
    if (message && !fromBank)
      return form.setError('amount_cents', { message }, { shouldFocus: true });

    const label = labelOf(saved);
    const more = stepsToRun.some((step) => step.changesWhatCounts) && { more_to_come: true };
    if (transaction) {
      const changes = editedFields(entry, defaults, today);
      const worthSending = Object.keys(changes).length > 0 || transaction.upload === 'failed';
      if (worthSending) await ledger.update('transactions', id, { ...changes, ...more }, { label });
    } else {
      await ledger.create(
        'transactions',
        { id, source, ...entry, ...more },
        { label, shown: UNCONFIRMED },
      );
    }

    for (const { run } of stepsToRun) await run(saved);
    toastSuccess(`Saved ${label}`);
    onDone(saved);
  }

  async function remove() {
    const label = labelOf(transaction);
    const question = {
      title: 'Delete this transaction?',
      message: split ? `${label}. What your friends owe on it goes too.` : label,
      action: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await ledger.remove('transactions', id, { label });
    // The server removes these with their row. Until it can be reached, the phone has to.
    if (split) await ledger.remove('splits', split.id, { label });
    if (charge) await ledger.remove('meal_plan_charges', charge.id, { label });
    toastSuccess(`Deleted ${label}`);
    onDone();
  }

  const form = useSubmitForm({ schema, defaults, onSubmit: save });

  return {
    id,
    transaction,
    fromBank,
    latestDay,
    form,
    remove,
    unsaved: form.dirty || stepsToRun.length > 0,
    /**
     * Has Save also call `run(savedTransaction)`. A later call with that name replaces it. Nudges
     * wait for a step that has the option `changesWhatCounts`.
     */
    onSave: (name, run, options) =>
      setSteps((others) => ({ ...others, [name]: run && { run, ...options } })),
    /** Has Save stop when `check(transaction)` returns a message. Returns a function that undoes this. */
    checkAmount(check) {
      amountChecks.add(check);
      return () => void amountChecks.delete(check);
    },
  };
}
