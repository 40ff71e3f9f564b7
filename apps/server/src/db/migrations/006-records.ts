export default `
create table record_exports (
  id uuid primary key default gen_random_uuid(),
  enrollment_id uuid not null references enrollments,
  file_id uuid not null unique references files on delete cascade,
  generated_at timestamptz not null
);
-- A booklet keeps one record, which each download replaces.
create unique index on files (enrollment_id) where activity_id is null;

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  user_id uuid not null references users,
  requested_at timestamptz not null,
  state text not null default 'pending' check (state in ('pending', 'done', 'rejected')),
  reason text,
  decided_at timestamptz,
  stamp bigint not null
);
create index on deletion_requests (org_id);
create index on deletion_requests (user_id);
create unique index on deletion_requests (user_id) where state = 'pending';
`;
