/**
 * The log behind `/changes`: for each record, the student's revision when it was last written.
 * `call track_changes('goals')` adds a table, which needs `id` and `user_id` columns.
 */

export const up = (db) =>
  db.raw(`
    create table changes (
      user_id uuid not null references profiles on delete cascade,
      kind text collate "C" not null,
      record_id uuid not null,
      revision bigint not null,
      primary key (user_id, kind, record_id)
    );
    create index on changes (user_id, revision, kind, record_id);

    create function log_changes() returns trigger language plpgsql as $$
    begin
      insert into changes (user_id, kind, record_id, revision)
      select profiles.id, tg_table_name, touched.id, profiles.revision
      from touched join profiles on profiles.id = touched.user_id
      on conflict (user_id, kind, record_id) do update set revision = excluded.revision;
      return null;
    end $$;

    create procedure track_changes(tracked regclass) language plpgsql as $$
    declare
      event text;
    begin
      foreach event in array array['insert', 'update', 'delete'] loop
        execute format(
          'create trigger log_%1$s after %1$s on %2$s referencing %3$s table as touched
           for each statement execute function log_changes()',
          event, tracked, case event when 'delete' then 'old' else 'new' end);
      end loop;
    end $$;
  `);

export const down = (db) =>
  db.raw('drop procedure track_changes; drop function log_changes; drop table changes');
