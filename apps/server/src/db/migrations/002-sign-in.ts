export default `
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null default now()
);
create index on sessions (user_id);
`;
