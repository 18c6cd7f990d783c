alter table users
  add column suspended_at timestamptz(3),
  add column suspension_reason text,
  add constraint suspension_has_reason check ((suspended_at is null) = (suspension_reason is null));
create index suspended_users on users (id) where suspended_at is not null;

alter table provider_profiles
  -- Mirrors users.suspended_at, so that a quote's lock on the profile covers it.
  add column suspended boolean not null default false,
  add column verified_until timestamptz(3),
  -- When the provider is next told that its verification is about to lapse, or has lapsed.
  add column verification_notice_at timestamptz(3),
  -- The changes of base or radius within the last day.
  add column area_change_times timestamptz(3)[] not null default '{}',
  -- When the provider last set its base or radius. Null if it was verified then, or has been since.
  add column unverified_area_set_at timestamptz(3);
create index providers_by_verification_notice on provider_profiles (verification_notice_at)
  where verification_notice_at is not null;

-- A provider's latest submission. Each has a new id, so that a decision names what the operator saw.
create table verifications (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null unique references provider_profiles,
  legal_name text not null,
  street_address text not null,
  license_number text,
  storage_key text not null,
  insurance_expires_on date not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  rejection_reason text,
  submitted_at timestamptz(3) not null,
  decided_at timestamptz(3)
);
create index pending_verifications on verifications (submitted_at, id) where status = 'pending';

create trigger release_deleted_photo_file after delete on verifications
  for each row execute function release_photo_file();
create trigger release_replaced_photo_file after update on verifications
  for each row when (old.storage_key <> new.storage_key) execute function release_photo_file();

create type report_subject as enum ('request', 'chat', 'comment', 'question');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  reported_id uuid not null references users,
  subject report_subject not null,
  request_id uuid not null references service_requests,
  rating_id uuid references ratings on delete set null,
  reason text not null,
  description text,
  created_at timestamptz(3) not null,
  closed_at timestamptz(3)
);
create unique index one_open_report_each on reports (reporter_id, request_id, subject, reported_id)
  where closed_at is null;
create index open_reports on reports (created_at, id) where closed_at is null;
create index reports_by_reporter on reports (reporter_id, created_at);
create index reports_by_reported on reports (reported_id, created_at);
create index reports_by_rating on reports (rating_id) where rating_id is not null;

create table blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  -- What the blocker was looking at, which is all that they may know of the blocked account.
  subject report_subject not null,
  request_id uuid not null references service_requests,
  created_at timestamptz(3) not null,
  unique (blocker_id, blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);
