-- Operators are not app accounts. A removed one keeps its row, which the activity log names.
create table operators (
  id uuid primary key default gen_random_uuid(),
  address text not null unique,
  channel text not null check (channel in ('phone', 'email')),
  name text,
  created_at timestamptz(3) not null,
  removed_at timestamptz(3)
);

create table operator_sessions (
  token_hash bytea primary key,
  operator_id uuid not null references operators,
  expires_at timestamptz(3) not null
);

create table operator_actions (
  id bigint primary key generated always as identity,
  -- Null for the command line.
  operator_id uuid references operators,
  action text not null,
  reason text,
  -- No foreign keys, each of which would lock a row. Users and requests are never deleted.
  request_id uuid,
  user_id uuid,
  -- Ids and amounts only.
  details jsonb not null default '{}',
  created_at timestamptz(3) not null
);
create index operator_actions_by_request on operator_actions (request_id, id)
  where request_id is not null;
create index operator_actions_by_user on operator_actions (user_id, id) where user_id is not null;
create trigger operator_actions_are_append_only
  before delete or update on operator_actions execute function reject_event_change();

-- What the operators have been alerted to, so that they hear of each thing once.
create table operator_alert_keys (
  key text primary key,
  created_at timestamptz(3) not null
);
create index operator_alert_keys_by_age on operator_alert_keys (created_at);
