create type request_status as enum
  ('open', 'assigned', 'en_route', 'on_site', 'completed', 'paid', 'cancelled', 'expired');
-- Leads sort by this order.
create type request_urgency as enum ('emergency', 'scheduled');
create type quote_status as enum ('pending', 'accepted', 'declined', 'withdrawn', 'expired');

create table service_requests (
  id uuid primary key,
  trucker_id uuid not null references users,
  service_type text not null references service_types,
  description text not null check (char_length(description) between 10 and 1000),
  urgency request_urgency not null,
  scheduled_for timestamptz(3),
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  -- A box, because GiST cannot find the boxes that hold a bare point.
  spot box not null generated always as (box(point(lng, lat))) stored,
  address text not null,
  answers jsonb not null default '{}',
  -- The type and the answers as they read when posted, whatever becomes of the type.
  service_label text not null,
  service_icon text not null,
  facts jsonb not null default '[]',
  summary text not null default '',
  status request_status not null default 'open',
  timeline jsonb not null,
  providers_notified integer not null default 0,
  provider_id uuid references provider_profiles,
  accepted_quote_id uuid,
  promised_at timestamptz(3),
  -- The lifecycle transition that ended the request.
  ending text,
  ending_note text,
  ended_at timestamptz(3),
  body_hash bytea,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  constraint provider_comes_with_quote check ((provider_id is null) = (accepted_quote_id is null)),
  constraint only_jobs_have_providers
    check (status = 'cancelled' or (provider_id is null) = (status in ('open', 'expired')))
);
create index requests_by_trucker on service_requests (trucker_id, created_at, id);
create index requests_by_provider on service_requests (provider_id, created_at, id)
  where provider_id is not null;
create index active_requests_by_trucker on service_requests (trucker_id, created_at, id)
  where ended_at is null;
create index active_requests_by_provider on service_requests (provider_id, created_at, id)
  where ended_at is null and provider_id is not null;
create index open_requests_by_spot on service_requests using gist (spot) where status = 'open';

create table quotes (
  id uuid primary key,
  request_id uuid not null references service_requests,
  provider_id uuid not null references provider_profiles,
  price_cents integer not null check (price_cents between 100 and 10000000),
  callout_fee_cents integer not null default 0 check (callout_fee_cents between 0 and price_cents),
  eta_minutes integer not null check (eta_minutes between 5 and 1440),
  note text check (char_length(note) <= 300),
  line_items jsonb not null default '[]',
  status quote_status not null default 'pending',
  body_hash bytea,
  created_at timestamptz(3) not null,
  unique (request_id, provider_id, id)
);
create unique index one_pending_quote_each on quotes (provider_id, request_id)
  where status = 'pending';
create unique index one_accepted_quote on quotes (request_id) where status = 'accepted';

alter table service_requests add constraint accepted_quote_belongs_here
  foreign key (id, provider_id, accepted_quote_id) references quotes (request_id, provider_id, id);

-- What a provider last charged for each service, to fill in their next quote.
create table quote_defaults (
  provider_id uuid not null references provider_profiles,
  service_type text not null references service_types,
  price_cents integer not null,
  eta_minutes integer not null,
  line_items jsonb not null,
  rates jsonb not null,
  primary key (provider_id, service_type)
);

create table ratings (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null unique references service_requests,
  provider_id uuid not null references provider_profiles,
  stars integer not null check (stars between 1 and 5),
  comment text check (char_length(comment) <= 500),
  created_at timestamptz(3) not null
);
create index comments_by_provider on ratings (provider_id, created_at, id) where comment is not null;
