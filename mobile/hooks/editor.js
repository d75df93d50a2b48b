/** The logic of the transaction editor. */
import { bankRowForm, entryForm, toFields } from '@quarterjar/rules/entry-form';
import { formatMoney } from '@quarterjar/rules/money';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { useLedger } from './data';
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
    const label = labelOf(saved);
    if (transaction) {
      const changes = editedFields(entry, defaults, today);
      const worthSending = Object.keys(changes).length > 0 || transaction.upload === 'failed';
      if (worthSending) await ledger.update('transactions', id, changes, { label });
    } else {
      await ledger.create('transactions', { id, source, ...entry }, { label, shown: UNCONFIRMED });
    }

    for (const step of Object.values(steps)) await step?.(saved);
    toastSuccess(`Saved ${label}`);
    onDone(saved);
  }

  async function remove() {
    const label = labelOf(transaction);
    const question = {
      title: 'Delete this transaction?',
      message: label,
      action: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await ledger.remove('transactions', id, { label });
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
    unsaved: form.dirty || Object.values(steps).some(Boolean),
    /** Has Save also run `step(savedTransaction)`. A later call with that name replaces it. */
    onSave: (name, step) => setSteps((others) => ({ ...others, [name]: step })),
  };
}
