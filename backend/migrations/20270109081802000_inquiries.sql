alter table service_types
  add column default_urgency request_urgency not null default 'emergency',
  -- What a quote can state about the part that it supplies, such as a new or a used tire.
  add column grades json;

alter table service_requests
  -- The description without the sentences that its answers generated. Null means all of it.
  add column own_words text,
  -- The version of the driver's last edit that can affect a price.
  add column edited_version integer not null default 0;

alter table quotes
  add column grade text,
  add column grade_label text,
  -- The { key, label } of each fact that was added or changed while the quote was pending.
  add column later_facts jsonb not null default '[]',
  -- The { lat, lng } that was quoted for. Null until the request is edited.
  add column quoted_position jsonb;

alter table quote_defaults add column grade text;

-- One prompt for the driver, however many providers asked it.
create table inquiries (
  id uuid primary key,
  request_id uuid not null references service_requests,
  position bigint generated always as identity,
  kind text not null check (kind in ('question', 'photo', 'text')),
  question_key text check ((question_key is null) = (kind = 'text')),
  text text not null check (char_length(text) <= 200),
  status text not null default 'waiting' check (status in ('waiting', 'answered', 'skipped')),
  -- Only for kind 'text'. Other answers are the request's own answers and photos.
  answer text,
  created_at timestamptz(3) not null
);
create index inquiries_by_request on inquiries (request_id, position);

create table inquiry_askers (
  -- The id that the provider sent. The first asker's is also the inquiry's.
  id uuid primary key,
  inquiry_id uuid not null references inquiries on delete cascade,
  provider_id uuid not null references provider_profiles,
  body_hash bytea not null,
  unique (inquiry_id, provider_id)
);
create index inquiry_askers_by_provider on inquiry_askers (provider_id);

create table lead_passes (
  provider_id uuid not null references provider_profiles,
  request_id uuid not null references service_requests,
  created_at timestamptz(3) not null,
  primary key (provider_id, request_id)
);
