/** Purchases split with friends, and what settles their shares. */

export const up = (db) =>
  db.raw(`
    create table splits (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      transaction_id uuid not null unique references transactions on delete cascade,
      -- Each is {id, friend, amount_cents}; a null amount means an even part.
      shares jsonb[] not null,
      -- Incoming rows that the student said are no payback.
      declined_ids uuid[] not null default '{}',
      created_at timestamptz(3) not null
    );
    create index on splits (user_id);
    call track_changes('splits');
    call follow_transactions('splits');

    create table paybacks (
      id uuid primary key,
      user_id uuid not null references profiles on delete cascade,
      split_id uuid not null references splits on delete cascade,
      share_id uuid not null,
      kind text not null check (kind in ('transfer', 'cash', 'write_off')),
      amount_cents integer not null check (amount_cents > 0),
      date date not null,
      -- The row that a transfer arrived as. The friend has still paid if its bank is unlinked.
      transaction_id uuid references transactions on delete set null,
      created_at timestamptz(3) not null
    );
    create index on paybacks (user_id);
    create index on paybacks (split_id);
    create index on paybacks (transaction_id);
    call track_changes('paybacks');
    call follow_transactions('paybacks');
  `);

export const down = (db) =>
  db.raw(`
    drop trigger follow_with_paybacks on transactions;
    drop trigger follow_with_splits on transactions;
    drop table paybacks, splits;
  `);
