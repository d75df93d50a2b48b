/** Shows each nudge that the server has recorded, once. */
import { dateToDay } from '@quarterjar/rules/days';
import { describeNudge, listPendingNudges } from '@quarterjar/rules/nudges';
import { notify, refreshPermission } from './notifications';
import { useSession } from './session';

/** Covers the moment between showing a nudge and its mark reaching the outbox. */
const claimed = new Set();

/** The mark goes through the outbox, so it outlasts a restart with no connection. */
export const markShown = (ledger, { id }) =>
  ledger.update('nudges', id, { shown: true }, { label: 'A nudge you’ve seen' });

export async function showNudges(ledger) {
  const signedIn = () => useSession.getState().ledger === ledger;
  const waiting = listPendingNudges(ledger.store.getState().book, dateToDay(new Date()));
  // Do not use the cached permission: after revocation, scheduling succeeds but displays nothing.
  if (waiting.length === 0 || (await refreshPermission()) !== 'granted') return;

  for (const nudge of waiting) {
    if (claimed.has(nudge.id) || !signedIn()) continue;
    claimed.add(nudge.id);
    const shown = await notify({ id: nudge.id, tab: 'Budgets', ...describeNudge(nudge) });
    if (shown && signedIn()) await markShown(ledger, nudge);
    else claimed.delete(nudge.id);
  }
}
