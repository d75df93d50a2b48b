import { countOf } from '@quarterjar/rules/text';
import { confirm } from '../stores/modals';
import { signOut } from '../stores/session';
import { useLedgerState } from './data';

/** Signs out, asking first if that would lose entries that the server does not have yet. */
export function useSignOut() {
  const unsent = useLedgerState((state) => state.outbox.length);
  const warning = {
    title: 'Sign out and lose unsent changes?',
    message: `${countOf(unsent, 'change hasn’t', 'changes haven’t')} been uploaded yet.`,
    action: 'Sign out anyway',
    cancel: 'Stay signed in',
    destructive: true,
  };
  return async () => {
    if (unsent === 0 || (await confirm(warning))) await signOut();
  };
}
