create type notification_type as enum
  ('new_lead', 'quote_received', 'quote_accepted', 'status_changed', 'message');

-- One lead writes hundreds of rows to these two tables, so they go without foreign keys, each of
-- which would lock a user's row. Users and requests are never deleted.
create table notifications (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  type notification_type not null,
  request_id uuid not null,
  -- Set for 'quote_received', so that deleting a provider deletes only its own.
  quote_id uuid,
  title text not null,
  body text not null,
  read boolean not null default false,
  created_at timestamptz(3) not null,
  primary key (user_id, created_at, id)
);
create index notifications_by_request on notifications (request_id, user_id);
create index unread_notifications on notifications (user_id) where not read;

-- Urgent notifications that no open app has taken, on their way out by text or email.
create table alerts (
  notification_id uuid primary key,
  user_id uuid not null,
  request_id uuid not null,
  is_lead boolean not null,
  tries integer not null default 0,
  sent boolean not null default false,
  -- The next try or, once it is sent, when it stops counting toward the hourly cap.
  due_at timestamptz(3) not null
);
create index alerts_by_due_time on alerts (due_at);
create index tried_alerts on alerts (user_id) where tries > 0;
