/** The export's columns: each heading, and the function that gives a row's cell. */
import { keptOutIds } from '@quarterjar/rules/kept-out';
import { formatMoney } from '@quarterjar/rules/money';
import { mealPlanRowIds, paybackRowIds, spendingRows, spentBy } from '@quarterjar/rules/spending';
import { dividePurchase } from '@quarterjar/rules/splits';

const yesIfAmong = (ids) => (row) => (ids.has(row.id) ? 'yes' : '');

const describeItems = ({ items, currency }) =>
  items
    .map(
      ({ name, qty, price_cents: cents }) =>
        `${qty > 1 ? `${qty} × ` : ''}${name} ${formatMoney(cents, currency)}`,
    )
    .join('; ');

function describeShares(row, shares) {
  const { friendCents } = dividePurchase(row.amount_cents, shares);
  return shares
    .map(({ friend }, index) => `${friend} ${formatMoney(friendCents[index])}`)
    .join('; ');
}

const accountNames = (banks) =>
  new Map(
    banks.flatMap((bank) =>
      bank.accounts.map(({ id, name, mask }) => [
        id,
        [bank.institution_name, name, mask].filter(Boolean).join(' '),
      ]),
    ),
  );

export function columnsFor(book) {
  const accounts = accountNames(book.bank_items);
  const spent = spentBy(spendingRows(book), 'id');
  const shares = new Map(book.splits.map((split) => [split.transaction_id, split.shares]));

  return {
    date: (row) => row.date,
    merchant: (row) => row.merchant,
    amount: (row) => row.amount_cents,
    currency: (row) => row.currency,
    category: (row) => row.category,
    note: (row) => row.note,
    items: describeItems,
    source: (row) => row.source,
    account: (row) => accounts.get(row.account_id),
    status: (row) => (row.pending ? 'pending' : 'posted'),
    spending: (row) => spent.get(row.id) ?? 0,
    split_with: (row) => (shares.has(row.id) ? describeShares(row, shares.get(row.id)) : ''),
    payback: yesIfAmong(paybackRowIds(book)),
    meal_plan: yesIfAmong(mealPlanRowIds(book)),
    kept_out: yesIfAmong(keptOutIds(book)),
  };
}
