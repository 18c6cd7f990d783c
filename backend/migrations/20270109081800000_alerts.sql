alter table notifications
  alter column request_id drop not null,
  -- What a notification with no request is about.
  add column topic text,
  add constraint request_or_topic check ((request_id is null) <> (topic is null)) not valid;

create temporary table unsent_alerts on commit drop as
select a.*, n.type, n.title, n.created_at
from alerts a
  join notifications n on (n.request_id, n.user_id, n.id) = (a.request_id, a.user_id, a.notification_id)
where not a.sent;
drop table alerts;

-- These tables go without foreign keys, each of which would lock a user's row.

-- Texts and mails on their way out, apart from those about leads.
create table alerts (
  id bigint primary key generated always as identity,
  -- An account's alert has the key of its notification.
  user_id uuid,
  notified_at timestamptz(3),
  notification_id uuid,
  -- Any other has its address.
  channel text check (channel in ('phone', 'email')),
  address text,
  request_id uuid,
  -- Alerts with one key, user and request are merged.
  key text,
  -- The subject is over once the request has none of these statuses. Null for any status.
  statuses text[],
  text text not null,
  enclosure jsonb,
  try_count integer not null default 0,
  -- The tries that timed out or were interrupted, and so may have been delivered.
  unconfirmed_count integer not null default 0,
  -- A finished row with a key stays until `due_at`, to delay the next alert with that key.
  is_finished boolean not null default false,
  due_at timestamptz(3) not null,
  constraint account_or_address check ((user_id is null) <> (address is null))
);
create index alerts_by_due_time on alerts (due_at);
create unique index alerts_by_key on alerts (request_id, key, user_id) where key is not null;

-- One row for each request that has lead notifications.
create table leads (
  request_id uuid primary key,
  has_alerts boolean not null default false,
  -- The providers of the waves so far.
  alerted_ids uuid[] not null default '{}',
  next_wave_at timestamptz(3),
  -- The earliest time at which the notifications can be due for deletion.
  prune_at timestamptz(3) not null
);
create index leads_by_wave_time on leads (next_wave_at) where next_wave_at is not null;
create index leads_by_prune_time on leads (prune_at, request_id);

-- A provider's next lead alert. With no requests, the row only delays that alert until `due_at`.
create table lead_alerts (
  provider_id uuid primary key,
  request_ids uuid[] not null,
  unconfirmed_count integer not null default 0,
  due_at timestamptz(3) not null
);
create index lead_alerts_by_due_time on lead_alerts (due_at);

-- Whether an alert has carried the consent wording to this address.
alter table identities add column has_consent_notice boolean not null default false;

-- Of 1.0's titles, only a quote's holds a user's text.
insert into alerts (user_id, notified_at, notification_id, request_id, statuses, text, due_at)
select user_id, created_at, notification_id, request_id,
  case type when 'quote_received' then array['open'] end,
  case type when 'quote_received' then 'You have a quote.' else regexp_replace(title, '([^?])$', '\1.') end,
  due_at
from unsent_alerts where not is_lead;

insert into lead_alerts (provider_id, request_ids, due_at)
select user_id, array_agg(request_id), min(due_at) from unsent_alerts where is_lead group by user_id;

insert into leads (request_id, prune_at)
select id, created_at + interval '24 hours' from service_requests r
where exists (select from notifications where request_id = r.id and type = 'new_lead');
