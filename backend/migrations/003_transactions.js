/** Transactions and their line items. */

export const up = (db) =>
  db.raw(`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;

    create domain category as text check (value in (
      'food', 'drink', 'groceries', 'transportation', 'entertainment', 'shopping',
      'housing', 'education', 'health', 'income', 'transfer', 'other'
    ));

    create table transactions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      account_id uuid,
      external_id text,
      source text not null check (source in ('bank', 'voice', 'receipt', 'manual')),
      merchant text not null,
      merchant_key text not null,
      amount_cents bigint not null,
      currency text not null default 'USD',
      date date not null,
      category category not null,
      -- The student set the category, so the bank's no longer applies.
      category_chosen boolean not null default false,
      pending boolean not null default false,
      -- Money moved between the student's own accounts, or to or from another person.
      transfer_kind text check (transfer_kind in ('own', 'peer')),
      note text not null default '',
      receipt_image_path text,
      duplicate_of uuid references transactions on delete set null,
      merged_into uuid references transactions on delete set null,
      withdrawn_at timestamptz(3),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null
    );
    create unique index on transactions (user_id, external_id) where external_id is not null;
    create index on transactions (user_id, date, created_at, id);
    create index on transactions (user_id, category, date);
    create index on transactions (user_id, source, date);
    create index on transactions using gin (user_id, merchant_key gin_trgm_ops);
    create index on transactions (duplicate_of) where duplicate_of is not null;
    create index on transactions (merged_into) where merged_into is not null;
    call track_changes('transactions');

    create table line_items (
      id uuid primary key default gen_random_uuid(),
      transaction_id uuid not null references transactions on delete cascade,
      position smallint not null,
      name text not null,
      price_cents integer not null,
      qty integer not null check (qty > 0)
    );
    create index on line_items (transaction_id);
  `);

export const down = (db) => db.raw('drop table line_items, transactions; drop domain category');
