/**
 * `call follow_transactions('splits')` keeps a table's records with the row that the student sees.
 * They move to the bank's row when an entry is merged into it, and back when it is unmerged, unless
 * the row that they would move to has its own. They also count as changed whenever their row does.
 */

export const up = (db) =>
  db.raw(`
    create function follow_transaction() returns trigger language plpgsql as $$
    begin
      if new.merged_into is distinct from old.merged_into then
        execute format(
          'update %1$s set transaction_id = $2
           where transaction_id = $1 and not exists (select from %1$s where transaction_id = $2)',
          tg_argv[0])
        using coalesce(old.merged_into, old.id), coalesce(new.merged_into, new.id);
      end if;
      execute format('update %s set id = id where transaction_id = $1', tg_argv[0]) using new.id;
      return new;
    end $$;

    create procedure follow_transactions(attached regclass) language plpgsql as $$
    begin
      execute format(
        'create trigger follow_with_%1$s before update on transactions for each row
         when ((old.merged_into, old.withdrawn_at, old.merchant, old.amount_cents, old.date)
           is distinct from
           (new.merged_into, new.withdrawn_at, new.merchant, new.amount_cents, new.date))
         execute function follow_transaction(%1$L)',
        attached);
    end $$;
  `);

export const down = (db) =>
  db.raw('drop procedure follow_transactions; drop function follow_transaction cascade');
