/** Bills, and the purchases that are kept out of the weekly limit. */

export const up = (db) =>
  db.raw(`
    create table bills (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      merchant text not null,
      amount_cents integer not null check (amount_cents > 0),
      category category not null,
      cadence text not null check (cadence in ('weekly', 'monthly', 'termly', 'yearly')),
      calendar text not null check (calendar in ('quarter', 'semester')),
      next_date date not null,
      kept_out boolean not null default false,
      remind_days smallint default 2,
      created_at timestamptz(3) not null
    );
    create index on bills (user_id);
    call track_changes('bills');

    create table dismissed_bills (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      merchant text not null,
      amount_cents integer not null,
      created_at timestamptz(3) not null
    );
    create index on dismissed_bills (user_id);
    call track_changes('dismissed_bills');

    create table exclusions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      transaction_id uuid not null unique references transactions on delete cascade,
      created_at timestamptz(3) not null
    );
    create index on exclusions (user_id);
    call track_changes('exclusions');
    call follow_transactions('exclusions');
  `);

export const down = (db) =>
  db.raw(`
    drop trigger follow_with_exclusions on transactions;
    drop table exclusions, dismissed_bills, bills;
  `);
