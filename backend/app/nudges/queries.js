export const nudgesOf = (db, studentId) => db('nudges').where({ user_id: studentId });

const MAY_BE_DUE = `
  select 1 from (
    select category, weekly_cents from budgets where user_id = :id
    union all select null, :limit
  ) cap
  where not exists (
    select from nudges
    where user_id = :id and week_start = :from and category is not distinct from cap.category
  )
  -- Grouping makes PostgreSQL add up rows only for the caps that are left.
  group by cap.category, cap.weekly_cents
  having cap.weekly_cents <= (
    select sum(amount_cents) from transactions
    where user_id = :id and date between :from and :to and amount_cents > 0
      and category = coalesce(cap.category, category)
  )`;

/**
 * Spares most writes from loading the week. Spending is never more than the week's charges added
 * up, so nothing is due until those reach a budget or limit that has had no nudge yet.
 */
export async function nudgeMayBeDue({ trx, student }, week) {
  const bindings = { id: student.id, limit: student.weekly_limit_cents, ...week };
  const { rowCount } = await trx.raw(MAY_BE_DUE, bindings).options({ name: 'check_nudge_due' });
  return rowCount > 0;
}
