export default `
create table cohorts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  closed boolean not null default false,
  framework_id uuid references frameworks,
  stamp bigint not null
);
create index on cohorts (org_id);

create table enrollments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  cohort_id uuid not null references cohorts,
  apprentice_id uuid not null references users,
  tutor_ids uuid[] not null,
  referent_ids uuid[] not null,
  company text not null,
  ended_on date,
  stamp bigint not null,
  unique (cohort_id, apprentice_id)
);
create index on enrollments (org_id);
create index on enrollments (apprentice_id);

-- Who may read which booklet, and since when. A row outlives its pairing and even its enrollment,
-- so that the phone is told to drop its copy.
create table memberships (
  user_id uuid not null references users,
  enrollment_id uuid not null,
  active boolean not null,
  stamp bigint not null,
  primary key (user_id, enrollment_id)
);
create index on memberships (enrollment_id);

create table distributions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  cohort_id uuid not null references cohorts,
  template_id uuid not null,
  template_version integer not null,
  due_date date not null,
  withdrawn boolean not null default false,
  -- The distribution of a newer version that took its place.
  replaced_by uuid references distributions,
  -- The frameworks of the template's linked skills, which phones need in order to show them.
  framework_ids uuid[] not null,
  stamp bigint not null,
  foreign key (template_id, template_version) references template_versions
);
create index on distributions (cohort_id);
create index on distributions (template_id);

create table activities (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  enrollment_id uuid not null references enrollments,
  distribution_id uuid not null references distributions,
  template_id uuid not null,
  template_version integer not null,
  due_date date not null,
  state text not null default 'todo'
    check (state in ('todo', 'inProgress', 'submitted', 'validated', 'reopened')),
  answers jsonb not null default '{}',
  handed_in text[] not null default '{}',
  submitted_by uuid,
  validated_by uuid,
  validated_at timestamptz,
  withdrawn boolean not null default false,
  -- What sets this apprentice apart, and outlasts a change made for the whole cohort.
  withdrawn_alone boolean not null default false,
  own_due_date date,
  catch_up_date date,
  -- Withdrawn while blank, for a newer version. It is kept because a phone may still hold answers to it.
  superseded boolean not null default false,
  timeline jsonb not null default '[]',
  updated_at timestamptz not null default now(),
  rev integer not null default 1,
  stamp bigint not null,
  unique (distribution_id, enrollment_id)
) with (fillfactor = 80, autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);
-- Without the stamp, so that saving an answer rewrites no index. A booklet has few activities.
create index on activities (enrollment_id);
-- Monitoring counts from this alone, without reading answers, on the pages that the early vacuum has visited.
create index on activities (distribution_id, due_date, state) include (enrollment_id) where not withdrawn;

-- The audit trail: every action with the answers that it wrote. The timeline is its summary.
create table activity_events (
  activity_id uuid not null references activities,
  rev integer not null,
  action text not null,
  user_id uuid not null,
  answers jsonb not null,
  comment text,
  created_at timestamptz not null,
  primary key (activity_id, rev)
);

create table ratings (
  id uuid primary key,
  enrollment_id uuid not null references enrollments,
  skill_id uuid not null references skills,
  rater_id uuid not null,
  rater_role text not null,
  level smallint not null check (level between 0 and 4),
  comment text not null,
  activity_id uuid,
  rated_at timestamptz not null,
  sequence bigint not null,
  stamp bigint not null
);
create index on ratings (enrollment_id, stamp);
create index on ratings (skill_id);

create table messages (
  id uuid primary key,
  enrollment_id uuid not null references enrollments,
  author_id uuid not null,
  body text not null,
  sent_at timestamptz not null,
  client_id text not null,
  sequence bigint not null,
  stamp bigint not null
);
create index on messages (enrollment_id, stamp);

create table receipts (
  user_id uuid not null,
  client_id text collate "C" not null,
  status text not null,
  primary key (user_id, client_id)
);

-- A photo belongs to an activity. An apprenticeship record has none.
create table files (
  id uuid primary key,
  enrollment_id uuid not null references enrollments,
  activity_id uuid references activities,
  uploaded_by uuid not null references users,
  content bytea not null,
  created_at timestamptz not null default now()
);
alter table files alter content set storage external;
create index on files (enrollment_id);
create index on files (activity_id);
`;
