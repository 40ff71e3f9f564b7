export default `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null,
  idle_days integer not null,
  renewed_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index on sessions (user_id);

-- Invitations and password resets. A spent code is kept, so that its holder can be told what became of it.
create table codes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  purpose text not null check (purpose in ('invitation', 'reset')),
  state text not null default 'open' check (state in ('open', 'used', 'replaced', 'revoked')),
  hash text not null,
  sealed text,
  inviter_id uuid references users,
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on codes (user_id);
create unique index codes_latest on codes (user_id, purpose) where state <> 'replaced';

-- A mail is written when it leaves, so nothing here holds an address, a name or a text.
create table mails (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  about_id uuid not null,
  awaited boolean not null default false,
  state text not null default 'queued' check (state in ('queued', 'sent', 'failed')),
  failure text,
  attempts integer not null default 0,
  due_at timestamptz not null default now(),
  created_at timestamptz not null default now()
);
create index on mails (user_id);
create index on mails (about_id);
create index on mails (awaited desc, due_at) where state = 'queued';

-- The columns are those that rate-limiter-flexible expects, in its order.
create table throttles (
  key text collate "C" primary key,
  points integer not null default 0,
  expire bigint
);
`;
