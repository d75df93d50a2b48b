/** Moments in the session that other stores act on. */
import { useSession } from './session';

/** Calls `listener` when a sign-in ends, whether the student or the server ended it. */
export const onSignOut = (listener) =>
  useSession.subscribe((now, before) => before.ledger && !now.ledger && listener());

/** Resolves once launch has found out who, if anyone, is signed in. */
export const sessionRestored = () =>
  new Promise((resolve) => {
    if (useSession.getState().restored) resolve();
    else useSession.subscribe(({ restored }) => restored && resolve());
  });
