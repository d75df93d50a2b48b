/** Category budgets, goals, daily check-ins and nudges. */

export const up = (db) =>
  db.raw(`
    create table budgets (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      category category not null,
      weekly_cents integer not null check (weekly_cents > 0),
      created_at timestamptz(3) not null,
      unique (user_id, category)
    );
    call track_changes('budgets');

    create table goals (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      name text not null,
      target_cents integer not null check (target_cents > 0),
      target_date date,
      saved_cents integer not null check (saved_cents >= 0),
      created_at timestamptz(3) not null
    );
    create index on goals (user_id);
    call track_changes('goals');

    -- The deposits that saved_cents already counts, so that a retry adds nothing.
    create table goal_deposits (
      goal_id uuid not null references goals on delete cascade,
      id uuid not null,
      primary key (goal_id, id)
    );

    create table check_ins (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      date date not null,
      mood text not null check (mood in ('good', 'ok', 'rough')),
      note text,
      completed boolean not null,
      created_at timestamptz(3) not null,
      unique (user_id, date)
    );
    call track_changes('check_ins');

    create table nudges (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      -- Null for the overall weekly limit.
      category category,
      week_start date not null,
      spent_cents bigint not null,
      limit_cents integer not null,
      sent_at timestamptz(3) not null,
      shown boolean not null default false
    );
    create unique index on nudges (user_id, week_start, coalesce(category::text, ''));
    call track_changes('nudges');
  `);

export const down = (db) => db.raw('drop table nudges, check_ins, goal_deposits, goals, budgets');
