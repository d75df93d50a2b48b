/** What a student decided about an entry that looked like a bank row. */

export const up = (db) =>
  db.raw(`
    alter table transactions
      add kept_apart boolean not null default false,
      -- The pending row that this entry was merged into until the bank withdrew it.
      add awaits_posting_of uuid references transactions on delete set null;
    create index on transactions (awaits_posting_of) where awaits_posting_of is not null;

    -- Pairs are sought by the dates and amounts that a write touched. Deleting an entry, or changing
    -- its date or amount, frees its bank row for another entry, so that row counts as touched too.
    create function touch_freed_bank_row() returns trigger language plpgsql as $$
    begin
      update transactions set updated_at = updated_at where id = old.duplicate_of;
      return null;
    end $$;
    create trigger free_bank_row after delete or update of date, amount_cents on transactions
      for each row when (old.duplicate_of is not null) execute function touch_freed_bank_row();
  `);

export const down = (db) =>
  db.raw(`
    drop function touch_freed_bank_row cascade;
    alter table transactions drop kept_apart, drop awaits_posting_of;
  `);
