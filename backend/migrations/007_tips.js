/** Campus tips. The server fills the table from its content files at every start. */

export const up = (db) =>
  db.raw(`
    create table tips (
      id uuid primary key generated always as (md5(campus_id || ':' || title)::uuid) stored,
      campus_id text not null references campuses,
      position smallint not null,
      topic text not null,
      category category,
      title text not null,
      body text not null,
      source_url text,
      -- Set on a tip that all the campuses of a university system share, such as "UC-wide".
      shared_label text,
      unique (campus_id, position)
    );
  `);

export const down = (db) => db.raw('drop table tips');
