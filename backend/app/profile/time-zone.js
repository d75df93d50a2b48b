/** Time zone names are checked on the server only, where the list of zones is complete. */
import * as z from 'zod';

const HINT = 'Time zone must be a name like America/Los_Angeles.';

function isKnown(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZone = z.string(HINT).trim().refine(isKnown, HINT);
