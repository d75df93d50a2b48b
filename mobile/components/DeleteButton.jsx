import { useLedger } from '../hooks/data';
import { confirm } from '../stores/modals';
import { toastSuccess } from '../stores/toast';
import { TextButton } from './Button';

/** Deletes a record after asking. The `noun` says what it is, and the `label` which one. */
export function DeleteButton({ kind, id, noun, label, onDeleted }) {
  const ledger = useLedger();

  async function remove() {
    const question = {
      title: `Delete this ${noun}?`,
      message: label,
      action: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await ledger.remove(kind, id, { label });
    toastSuccess(`Deleted ${label}`);
    onDeleted();
  }

  return <TextButton title="Delete" color="red" onPress={remove} />;
}
