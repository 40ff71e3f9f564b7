// Ids only, so that deleting an account leaves no name or address here.
export default `
create table reminders (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  user_id uuid not null references users on delete cascade,
  day date not null,
  requested_by uuid references users,
  created_at timestamptz not null,
  -- One a person a day, however many servers and admins try at once.
  unique (user_id, day)
);
create index on reminders (org_id, created_at);

create table reminder_notices (
  reminder_id uuid not null references reminders on delete cascade,
  activity_id uuid not null,
  reason text not null,
  occasion text not null,
  primary key (reminder_id, activity_id, reason)
);
create index on reminder_notices (activity_id);
`;
