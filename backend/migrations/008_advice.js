/** Recommendations, each student's latest run of them, and the chat thread. */

export const up = (db) =>
  db.raw(`
    create table recommendations (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      -- Topic and subject name a finding from one run to the next.
      topic text not null,
      subject text not null,
      kind text not null check (kind in ('overspend', 'cut_back', 'on_track')),
      category category,
      text text not null,
      -- The finding's own sentence, of which "text" may be a rewording.
      plain_text text not null,
      found_on date not null,
      dismissed_on date,
      dismissed boolean not null generated always as (dismissed_on is not null) stored,
      created_at timestamptz(3) not null,
      unique (user_id, topic, subject)
    );
    call track_changes('recommendations');

    create table advice_runs (
      user_id uuid primary key references profiles on delete cascade,
      ran_on date not null,
      had_enough_data boolean not null
    );

    create table chat_messages (
      user_id uuid not null references profiles on delete cascade,
      id uuid not null default gen_random_uuid(),
      position bigint generated always as identity,
      role text not null check (role in ('user', 'assistant')),
      text text not null,
      figures jsonb not null default '[]',
      reply_to uuid,
      -- Recommendations come and go, so a question keeps its own copy of the one it was about.
      context_rec_id uuid,
      context jsonb,
      created_at timestamptz(3) not null,
      primary key (user_id, id),
      unique (user_id, reply_to)
    );
    create index on chat_messages (user_id, position);
  `);

export const down = (db) => db.raw('drop table chat_messages, advice_runs, recommendations');
