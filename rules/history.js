/** How much history a phone keeps. Older rows are paged from the server. */
import { addDays, weekOf } from './days.js';

const KEPT_WEEKS = 26;

/** The first day that the phone holds in full: a Monday about six months back. */
export const keptSince = (today) => addDays(weekOf(today).from, -7 * KEPT_WEEKS);
