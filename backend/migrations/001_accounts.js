/** Campuses, students and their sign-ins, and the tables that two libraries keep their state in. */

export const up = (db) =>
  db.raw(`
    create table campuses (
      id text primary key,
      name text not null,
      calendar text not null check (calendar in ('quarter', 'semester')),
      active boolean not null
    );

    create table profiles (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      campus_id text references campuses,
      student_mode boolean not null default false,
      weekly_limit_cents integer check (weekly_limit_cents between 100 and 1000000),
      checkin_time text not null default '20:00',
      nudges_on boolean not null default true,
      tz text not null,
      onboarding_step smallint default 1,
      revision bigint not null default 0,
      created_at timestamptz(3) not null
    );

    create table sessions (
      id text primary key,
      user_id uuid not null references profiles on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table mailed_codes (
      user_id uuid not null references profiles on delete cascade,
      purpose text not null,
      email text not null,
      digest text not null,
      expires_at timestamptz not null,
      primary key (user_id, purpose)
    );

    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz default now(),
      payload bytea
    );
  `);

export const down = (db) =>
  db.raw(
    'drop table socket_io_attachments, rate_limits, mailed_codes, sessions, profiles, campuses',
  );
