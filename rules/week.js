/** Where a student stands against the weekly limit. */
import { daysBetween, weekOf } from './days.js';
import { limitRows, spentBy, totalSpent } from './spending.js';

/** "ok" below 80% of a limit, "near" from 80%, "over" from 100%. */
export function levelOf(spentCents, limitCents) {
  if (spentCents >= limitCents) return 'over';
  return spentCents * 5 >= limitCents * 4 ? 'near' : 'ok';
}

/** The figures of the week that holds `today`, for a student who has set a limit. */
export function weekFigures(book, today) {
  const range = weekOf(today);
  const { counted, pending, keptOut } = limitRows(book, range);
  const limitCents = book.profile.weekly_limit_cents;
  const spentCents = totalSpent(counted);
  const pendingCents = totalSpent(pending);
  const leftCents = limitCents - spentCents;
  const daysLeft = daysBetween(today, range.to) + 1;

  return {
    range,
    daysLeft,
    limitCents,
    spentCents,
    pendingCents,
    keptOutCents: totalSpent(keptOut),
    leftCents,
    safePerDayCents: Math.max(0, Math.floor((leftCents - pendingCents) / daysLeft)),
    level: levelOf(spentCents, limitCents),
    byCategory: spentBy(counted, 'category'),
  };
}
