create type notification_type as enum
  ('new_lead', 'quote_received', 'quote_accepted', 'status_changed', 'message');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type notification_type not null,
  request_id uuid not null references service_requests,
  title text not null,
  body text not null,
  read boolean not null default false,
  created_at timestamptz(3) not null
);
create index notifications_by_user on notifications (user_id, created_at, id);
