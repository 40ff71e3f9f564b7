export default `
create table frameworks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  title text not null,
  stamp bigint not null
);
create index on frameworks (org_id);

create table skill_blocks (
  id uuid primary key,
  org_id uuid not null references organizations,
  framework_id uuid not null references frameworks on delete cascade,
  title text not null,
  "order" integer not null,
  archived boolean not null default false
);
create index on skill_blocks (framework_id);

create table skills (
  id uuid primary key,
  org_id uuid not null references organizations,
  framework_id uuid not null references frameworks on delete cascade,
  block_id uuid not null references skill_blocks on delete cascade,
  label text not null,
  "order" integer not null,
  archived boolean not null default false
);
create index on skills (framework_id);
create index on skills (block_id);

create table templates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  version integer not null,
  archived boolean not null default false,
  stamp bigint not null
);
create index on templates (org_id);

create table template_versions (
  id uuid not null references templates,
  version integer not null,
  org_id uuid not null references organizations,
  title text not null,
  kind text not null check (kind in ('integration', 'followUp', 'satisfaction', 'assessment', 'other')),
  place text not null check (place in ('company', 'center')),
  questions jsonb not null,
  skill_ids uuid[] not null,
  saved_at timestamptz not null default now(),
  primary key (id, version)
);
`;
