-- When a payout can first take the entry. A refund's entry has the time of its capture's.
-- Entries made by 1.0 were never held.
alter table earning_entries add column available_at timestamptz(3) not null default 'epoch';
alter table earning_entries alter column available_at drop default;

drop index unpaid_entries;
create index unpaid_entries on earning_entries (provider_id)
  include (net_cents, available_at, request_id, payment_id) where payout_id is null;
create index refund_entries on earning_entries (provider_id, created_at) where kind = 'refund';

-- A new account takes over the unpaid entries of a deleted one that was in debt.
drop trigger entries_are_append_only on earning_entries;
create trigger entries_are_append_only
  before delete or update of request_id, payment_id, kind, gross_cents, fee_cents
  on earning_entries execute function refuse_change();

alter table service_requests
  -- Whether any of its disputes is open.
  add column disputed boolean not null default false,
  -- Why a job that was not paid in full has ended: 'account_deleted' or 'waived'.
  add column unpaid_reason text,
  add column waived_cents integer not null default 0,
  -- The account that inherited what a deleted one owed on the job.
  add column debtor_id uuid references users;
create index disputed_requests on service_requests (id) where disputed;

-- An operator can issue a refund, and is not an account.
alter table refunds drop constraint if exists refunds_issued_by_fkey;

create table disputes (
  id uuid primary key,
  request_id uuid not null references service_requests,
  -- An actor. No foreign key: a company's payer is not an account.
  reporter_kind text not null,
  reporter_id uuid not null,
  -- Opened on the reporter's behalf, which does not use up their own report.
  automatic boolean not null,
  reason text not null
    check (reason in ('nobody_came', 'not_fixed', 'overcharged', 'damage', 'other')),
  description text check (char_length(description) <= 1000),
  -- A provider's refund sets responded_at too, with no response.
  response text check (char_length(response) <= 1000),
  responded_at timestamptz(3),
  -- When it closes if nobody acts.
  deadline_at timestamptz(3) not null,
  outcome text check (outcome in ('refunded', 'withdrawn', 'resolved', 'unanswered', 'expired')),
  note text check (char_length(note) <= 1000),
  -- The refund that closed it. If the bank refuses that refund, the dispute opens again.
  refund_id uuid references refunds,
  refund_failed_at timestamptz(3),
  body_hash bytea,
  created_at timestamptz(3) not null,
  closed_at timestamptz(3),
  unique (request_id, reporter_id, automatic),
  check ((closed_at is null) = (outcome is null))
);
create index open_disputes on disputes (deadline_at) where closed_at is null;

-- The sign-in address of an account that was deleted with a debt or a suspension.
create table deleted_addresses (
  user_id uuid primary key references users,
  address_hmac bytea not null,
  -- The account of the same role that has since signed up with the address.
  successor_id uuid references users,
  suspension_inherited boolean not null default false,
  expires_at timestamptz(3) not null
);
create index deleted_addresses_by_hmac on deleted_addresses (address_hmac);

-- The jobs on which a deleted account's text, photos and positions are not yet erased.
create table retained_evidence (
  user_id uuid not null references users,
  request_id uuid not null references service_requests,
  primary key (user_id, request_id)
);

create index capturing_payments on payments (request_id) where state = 'capturing';
