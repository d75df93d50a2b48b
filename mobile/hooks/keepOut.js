/** Keeping one purchase out of the weekly limit. */
import { keptOutIds } from '@quarterjar/rules/kept-out';
import { isWithin, weekOf } from '@quarterjar/rules/days';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useLedger, useRecords } from './data';

const labelled = (row) => ({ label: `Keeping ${row.merchant} out of the limit` });

export function useKeepOut() {
  const ledger = useLedger();
  return (row) =>
    ledger.create('exclusions', { id: randomUUID(), transaction_id: row.id }, labelled(row));
}

/** Whether a saved row is a payment of a bill that is kept out. */
export function usePaysKeptOutBill(row) {
  const [bills, rows] = [useRecords('bills'), useRecords('transactions')];
  return useMemo(() => {
    if (!row) return false;
    const week = weekOf(row.date);
    const transactions = rows.filter(({ date }) => isWithin(date, week));
    return keptOutIds({ bills, transactions }).has(row.id);
  }, [row, bills, rows]);
}

/** The choice for the purchase in the editor. A change is kept until it saves. */
export function useKeepOutDraft(editor) {
  const ledger = useLedger();
  const keepOut = useKeepOut();
  const exclusion = useRecords('exclusions').find((each) => each.transaction_id === editor.id);
  const [keptOut, setKeptOut] = useState(Boolean(exclusion));
  const save = (row) =>
    exclusion ? ledger.remove('exclusions', exclusion.id, labelled(row)) : keepOut(row);

  function toggle() {
    setKeptOut(!keptOut);
    editor.onSave('keepOut', keptOut === Boolean(exclusion) ? save : null, {
      changesWhatCounts: true,
    });
  }
  return { keptOut, toggle };
}
