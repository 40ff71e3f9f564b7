export default `
create table highlights (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  cohort_id uuid not null references cohorts on delete cascade,
  title text not null,
  kind text not null check (kind in ('center', 'company', 'exam', 'other')),
  start date not null,
  "end" date not null check ("end" >= start),
  weekdays smallint[],
  source text not null default 'manual' check (source in ('manual', 'rhythm', 'import')),
  -- A removed highlight keeps its row, so that phones are told.
  removed boolean not null default false,
  stamp bigint not null
);
create index on highlights (cohort_id, stamp);
create index on highlights (org_id, start) where not removed;

-- What an admin last filled the year from, which the planner offers again.
create table cohort_rhythms (
  cohort_id uuid primary key references cohorts on delete cascade,
  rhythm jsonb not null
);

-- Only the hash of a link's secret is kept, so a copy of the database opens nobody's calendar.
create table calendar_feeds (
  user_id uuid primary key references users on delete cascade,
  token_hash bytea not null unique,
  created_at timestamptz not null
);
`;
