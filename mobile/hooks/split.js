/** Splitting a purchase: the editor's draft, and the form that fills it. */
import { isPurchase } from '@quarterjar/rules/attachments';
import { plainDollars } from '@quarterjar/rules/money';
import { friendKey, friendsIn } from '@quarterjar/rules/paybacks';
import { sharesProblem } from '@quarterjar/rules/schemas/paybacks';
import { previewSplit, splitForm, toSplitFields } from '@quarterjar/rules/split-form';
import { debtsOfSplit } from '@quarterjar/rules/splits';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useFigures, useLedger, useRecords } from './data';
import { useSubmitForm } from './form';

const FRIENDS_OFFERED = 6;

/** The split of the purchase in the editor. A change is kept until the editor saves. */
export function useSplitDraft(editor, totalCents) {
  const ledger = useLedger();
  const paybacks = useRecords('paybacks');
  const split = useRecords('splits').find((each) => each.transaction_id === editor.id);
  const [draft, setDraft] = useState(null);
  const shares = draft ?? split?.shares ?? [];

  useEffect(() => editor.checkAmount((row) => sharesProblem(shares, row.amount_cents)));

  function save(row, newShares) {
    const options = { label: `Split of ${row.merchant}` };
    if (newShares.length === 0 || !isPurchase(row))
      return split && ledger.remove('splits', split.id, options);
    if (split) return ledger.update('splits', split.id, { shares: newShares }, options);
    return ledger.create(
      'splits',
      { id: randomUUID(), transaction_id: row.id, shares: newShares },
      options,
    );
  }

  return {
    shares,
    /** Of the split as last saved, which paybacks belong to. */
    debts: split ? debtsOfSplit(split, totalCents, paybacks) : [],
    /** With no shares, the split is removed. */
    change(newShares) {
      setDraft(newShares);
      editor.form.clearErrors('amount_cents');
      editor.onSave('split', (row) => save(row, newShares), { changesWhatCounts: true });
    },
  };
}

const blankShare = (friend = '') => ({ id: randomUUID(), friend, amount_cents: '' });

export function useSplitForm({ totalCents, shares, debts, onSubmit }) {
  const [defaults] = useState(() => toSplitFields(shares.length > 0 ? shares : [blankShare()]));
  const form = useSubmitForm({ schema: splitForm(totalCents, debts), defaults, onSubmit });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'shares' });
  const typed = useWatch({ control: form.control });
  const named = typed.shares.map((share) => friendKey(share.friend));
  const preview = previewSplit(typed, totalCents);

  return {
    form,
    rows: fields,
    method: typed.method,
    ...preview,
    /** Friends from earlier splits who are not on this one. */
    others: useFigures(friendsIn)
      .filter(({ key }) => !named.includes(key))
      .slice(0, FRIENDS_OFFERED),
    addRow: () => append(blankShare(), { focusName: `shares.${fields.length}.friend` }),
    removeRow: remove,
    addFriend(name) {
      if (named.includes('')) form.fill({ [`shares.${named.indexOf('')}.friend`]: name });
      else append(blankShare(name), { shouldFocus: false });
    },
    /** Amounts start from the even parts. */
    setMethod(method) {
      if (method === typed.method) return;
      preview.friendCents.forEach((cents, index) => {
        if (typed.shares[index].amount_cents || cents === 0) return;
        form.fill({ [`shares.${index}.amount_cents`]: plainDollars(cents) });
      });
      form.fill({ method });
    },
  };
}
