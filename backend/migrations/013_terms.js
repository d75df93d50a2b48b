/** A student's current term, and what each of their goals held when it began. */

export const up = (db) =>
  db.raw(`
    create table terms (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references profiles on delete cascade,
      ends_on date not null,
      on_hand_cents integer not null,
      expected jsonb not null,
      -- When the money on hand was counted: the student's own day, and the moment.
      counted_on date not null,
      counted_at timestamptz(3) not null,
      -- The bank rows stored before counted_at that the phone did not hold at the count.
      uncounted_row_ids uuid[] not null default '{}',
      -- The {id, amount_cents} of each row that was pending at counted_at.
      counted_pending jsonb not null default '[]'
    );
    call track_changes('terms');

    alter table goals add saved_before_term_cents integer not null default 0;
    create function note_opening_savings() returns trigger language plpgsql as $$
    begin
      new.saved_before_term_cents = new.saved_cents;
      return new;
    end $$;
    create trigger note_opening_savings before insert on goals
      for each row execute function note_opening_savings();
  `);

export const down = (db) =>
  db.raw(`
    drop function note_opening_savings cascade;
    alter table goals drop saved_before_term_cents;
    drop table terms;
  `);
