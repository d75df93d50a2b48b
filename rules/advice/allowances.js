/** The weekly limit and the category budgets, which advice speaks of in the same way. */
import { budgetStandings } from '../budgets.js';
import { sumCents } from '../money.js';
import { capitalize } from '../text.js';
import { weekFigures } from '../week.js';
import { figure } from './statements.js';

const FIXED_COST_CATEGORIES = ['housing', 'education', 'health'];

function allowance({ category = null, spentCents, leftCents }, week, when) {
  const name = capitalize(category ?? 'spending');
  const noun = category ? 'budget' : 'limit';
  const allowedCents = spentCents + leftCents;
  const standing = leftCents < 0 ? `over ${noun} ${when}` : `left ${when}`;
  return {
    category,
    name,
    nameIs: `${name} ${category === 'groceries' ? 'are' : 'is'}`,
    noun,
    week,
    allowedCents,
    spentCents,
    leftCents,
    allowed: figure(category ? `${name}, weekly budget` : 'Weekly limit', allowedCents),
    spent: figure(category ? `${name}, ${when}` : `Spent ${when}`, spentCents),
    gap: figure(category ? `${name}, ${standing}` : capitalize(standing), Math.abs(leftCents)),
  };
}

/** Where the limit (its `category` is null) and then each budget stand in the week of a day. */
export function allowancesOn(book, day, when = 'this week') {
  const week = weekFigures(book, day);
  return [...(week.limitCents ? [week] : []), ...budgetStandings(book.budgets ?? [], week)].map(
    (standing) => allowance(standing, week, when),
  );
}

/** The advice for a weekly limit that was exceeded because of fixed costs, otherwise undefined. */
export function explainFixedCosts({ category, week, leftCents, allowedCents }) {
  const fixedCents = sumCents(FIXED_COST_CATEGORIES, (each) => week.byCategory.get(each) ?? 0);
  if (category || fixedCents < Math.max(-leftCents, allowedCents / 2)) return undefined;
  return 'That comes from housing, school or health costs, which come first. Open one in Activity to keep it out of your limit.';
}
