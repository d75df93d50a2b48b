/** Meal plans, and the purchases paid with them. Amounts are cents or swipes, by the unit. */

export const up = (db) =>
  db.raw(`
    create domain meal_plan_unit as text check (value in ('dollars', 'swipes'));

    create table meal_plans (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      unit meal_plan_unit not null,
      expires_on date not null,
      -- Null for a plan that has to last the term.
      weekly_allowance integer check (weekly_allowance > 0),
      reset_weekday smallint not null check (reset_weekday between 1 and 7),
      -- What the student said the balance was, oldest first. Each is {date, amount}.
      balances jsonb[] not null,
      -- The charges on the last balance's day that it already reflects.
      covered_ids uuid[] not null,
      created_at timestamptz(3) not null,
      unique (user_id, unit)
    );
    call track_changes('meal_plans');

    -- A charge outlives its plan, so that last term's lunches never turn into spending.
    create table meal_plan_charges (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      transaction_id uuid not null unique references transactions on delete cascade,
      unit meal_plan_unit not null,
      created_at timestamptz(3) not null
    );
    create index on meal_plan_charges (user_id);
    call track_changes('meal_plan_charges');
    call follow_transactions('meal_plan_charges');
  `);

export const down = (db) =>
  db.raw(`
    drop trigger follow_with_meal_plan_charges on transactions;
    drop table meal_plan_charges, meal_plans;
    drop domain meal_plan_unit;
  `);
