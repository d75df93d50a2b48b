/** Linked banks, their accounts, Link attempts, and where a student always files a merchant. */

export const up = (db) =>
  db.raw(`
    create table bank_items (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      external_id text not null,
      institution_id text,
      institution_name text not null,
      status text not null check (status in ('active', 'needs_reauth', 'unlinked')),
      sealed_token text,
      sync_cursor text,
      -- Plaid is still gathering the history.
      importing boolean not null,
      login_ends_soon boolean not null default false,
      last_synced_at timestamptz(3),
      -- When Plaid last reached the bank. A sync reads only Plaid's copy.
      data_as_of timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index on bank_items (user_id);
    create index on bank_items (external_id);
    call track_changes('bank_items');

    create table bank_accounts (
      id uuid primary key default gen_random_uuid(),
      bank_item_id uuid not null references bank_items on delete cascade,
      external_id text not null,
      name text not null,
      mask text,
      type text not null,
      subtype text,
      balance_cents bigint,
      unique (bank_item_id, external_id)
    );

    create table bank_links (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      link_token text not null,
      -- The bank being re-authenticated; or, once there is an outcome, the bank that it is about.
      bank_item_id uuid references bank_items on delete cascade,
      outcome text check (outcome in ('linked', 'repaired', 'duplicate')),
      claimed_until timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index on bank_links (user_id);
    create index on bank_links (link_token);
    create index on bank_links (bank_item_id);

    create table merchant_rules (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      merchant text not null,
      merchant_key text not null,
      -- It files money that arrives from the merchant, rather than purchases and their refunds.
      for_deposits boolean not null,
      category category not null,
      created_at timestamptz(3) not null,
      unique (user_id, merchant_key, for_deposits)
    );
    call track_changes('merchant_rules');

    alter table transactions
      add bank_category category,
      add constraint transactions_account foreign key (account_id)
        references bank_accounts on delete cascade;
    create index transactions_of_account on transactions (account_id) where account_id is not null;
    create index transactions_adrift on transactions (user_id)
      where source = 'bank' and (withdrawn_at is not null or external_id is null);
  `);

export const down = (db) =>
  db.raw(`
    delete from transactions where account_id is not null;
    drop index transactions_of_account, transactions_adrift;
    alter table transactions drop bank_category, drop constraint transactions_account;
    drop table merchant_rules, bank_links, bank_accounts, bank_items;
  `);
