create table users (
  id uuid primary key default gen_random_uuid(),
  role text check (role in ('trucker', 'provider')),
  display_name text,
  phone text check (phone ~ '^\+[1-9][0-9]+$'),
  truck_unit text,
  push_token text,
  -- The sign-in that set the push token, and whose end clears it.
  push_session_id uuid,
  alerts_enabled boolean not null default true,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3)
);

-- Who can sign in. Kept apart from the contact phone, which a profile edit can change.
create table identities (
  address text primary key,
  channel text not null check (channel in ('phone', 'email')),
  user_id uuid not null unique references users
);

-- Anyone can type anyone's address, so these two tables hold only HMACs.
create table sign_in_codes (
  address_hmac bytea primary key,
  code_hmac bytea not null,
  tries integer not null default 0,
  expires_at timestamptz(3) not null
);
create index sign_in_codes_by_expiry on sign_in_codes (expires_at);

create table sign_in_quotas (
  key_hmac bytea primary key,
  used integer not null default 1,
  resets_at timestamptz(3) not null
);
create index sign_in_quotas_by_reset on sign_in_quotas (resets_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  expires_at timestamptz(3) not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table provider_profiles (
  user_id uuid primary key references users,
  business_name text not null,
  service_types text[] not null check (cardinality(service_types) > 0),
  base_lat float8 not null check (base_lat between -90 and 90),
  base_lng float8 not null check (base_lng between -180 and 180),
  base_address text not null,
  radius_miles integer not null default 50 check (radius_miles between 10 and 150),
  callout_fee_cents integer check (callout_fee_cents between 0 and 10000000),
  available boolean not null default true,
  rating_count integer not null default 0,
  rating_total integer not null default 0,
  rating_avg numeric not null check (rating_avg between 0 and 5)
    generated always as (rating_total::numeric / greatest(rating_count, 1)) stored,
  payout_account_ref text,
  coverage box not null generated always as (box_around(base_lat, base_lng, radius_miles)) stored
);
create index providers_by_coverage on provider_profiles using gist (coverage) where available;
