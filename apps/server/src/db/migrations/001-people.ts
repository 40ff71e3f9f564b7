// A `stamp` column holds the value of the organization's counter when the row last changed.
export default `
-- It comes with PostgreSQL, and a database's owner may create it.
create extension if not exists pg_trgm;

-- Text without case or accents.
create function fold(text) returns text language sql immutable parallel safe
  return translate(
    replace(replace(replace(
      regexp_replace(lower(normalize($1, nfkd)), '[\\u0300-\\u036f]', '', 'g'),
      'œ', 'oe'), 'æ', 'ae'), 'ß', 'ss'),
    'øłđı’', 'oldi''');

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  support_url text not null default '',
  contact_email text not null default '',
  contact_phone text not null default '',
  time_zone text not null,
  language text not null,
  stamp bigint not null default 1
);

-- Apart from organizations, so that its lock never meets those that foreign keys take.
create table sync_counters (
  org_id uuid primary key references organizations,
  value bigint not null default 0,
  tag uuid not null default gen_random_uuid()
);

create table sync_tags (
  org_id uuid not null,
  value bigint not null,
  tag uuid not null,
  created_at timestamptz not null default now(),
  primary key (org_id, value)
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  email text not null,
  display_name text not null,
  search_text text not null generated always as (fold(display_name || ' ' || email)) stored,
  role text not null check (role in ('apprentice', 'tutor', 'referent', 'admin')),
  status text not null default 'invited' check (status in ('invited', 'active', 'disabled')),
  language text not null,
  reminders_enabled boolean not null default true,
  deleted boolean not null default false,
  password_hash text,
  created_at timestamptz not null default now(),
  last_sync_at timestamptz,
  stamp bigint not null
);
create unique index users_email on users (email) where email <> '';
create index on users (org_id, role);
create index on users (org_id, fold(display_name) nulls first) where not deleted;
create index on users using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
-- Each write checks that its booklet has not been erased.
create index on users (id) where deleted;
`;
