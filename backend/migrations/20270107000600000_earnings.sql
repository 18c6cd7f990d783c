alter table provider_profiles
  -- The processor's last word on the payout account.
  add column payouts_ready boolean not null default false,
  add column payout_due_at timestamptz(3) not null default 'epoch';
create index providers_by_payout_due on provider_profiles (payout_due_at, user_id)
  where payout_account_ref is not null;

-- The id is the processor's `ref`. A payout is pending until the processor has answered.
create type payout_status as enum ('failed', 'pending', 'in_transit', 'paid');
create table payouts (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null references provider_profiles,
  account_ref text not null,
  amount_cents bigint not null check (amount_cents > 0),
  status payout_status not null default 'pending',
  created_at timestamptz(3) not null,
  -- When a paid payout is next looked up, in case the bank has returned it.
  recheck_at timestamptz(3) check (recheck_at is null or status = 'paid')
);
create index payouts_by_provider on payouts (provider_id, created_at, id);
create index payouts_by_age on payouts (created_at, id);
create index unsettled_payouts on payouts (created_at, id) where status in ('pending', 'in_transit');
create index payouts_to_recheck on payouts (recheck_at, id) where recheck_at is not null;

create table refunds (
  id uuid primary key,
  request_id uuid not null references service_requests,
  -- Null when the operator gave it.
  issued_by uuid references users,
  reason text not null check (char_length(reason) <= 300),
  body_hash bytea,
  created_at timestamptz(3) not null
);
create index refunds_by_request on refunds (request_id);
create index refunds_by_issuer on refunds (issued_by);

-- What a refund takes from each capture. The id is the processor's `refundRef`.
create table refund_parts (
  id uuid primary key default gen_random_uuid(),
  refund_id uuid not null references refunds,
  payment_id uuid not null references payments,
  amount_cents integer not null check (amount_cents > 0),
  fee_cents integer not null check (fee_cents between 0 and amount_cents),
  status text not null default 'pending' check (status in ('pending', 'refunded', 'failed')),
  unique (refund_id, payment_id)
);
create index refund_parts_by_payment on refund_parts (payment_id);
create index pending_refund_parts on refund_parts (refund_id) where status = 'pending';

-- A refund is entered, as a negative amount, when it is asked for; one that fails is entered back.
create table earning_entries (
  id bigint primary key generated always as identity,
  provider_id uuid not null references provider_profiles,
  request_id uuid not null references service_requests,
  payment_id uuid not null references payments,
  refund_part_id uuid references refund_parts,
  kind text not null check (kind in ('job', 'extra', 'callout_fee', 'refund')),
  gross_cents integer not null,
  fee_cents integer not null,
  net_cents integer not null generated always as (gross_cents - fee_cents) stored,
  created_at timestamptz(3) not null,
  -- Null until a payout takes the entry, and again if that payout fails.
  payout_id uuid references payouts,
  payout_status payout_status not null default 'pending',
  check ((kind = 'refund') = (refund_part_id is not null)),
  check (kind = 'refund' or gross_cents > 0)
);
create unique index one_entry_each_capture on earning_entries (payment_id) where kind <> 'refund';
create unique index one_entry_each_way on earning_entries (refund_part_id, (gross_cents > 0))
  where kind = 'refund';
create index entries_by_request on earning_entries (request_id);
create index entries_by_payout on earning_entries (payout_id) where payout_id is not null;
create index unpaid_entries on earning_entries (provider_id) include (net_cents)
  where payout_id is null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'Earnings entries are append-only.';
end $$;
create trigger entries_are_append_only
  before delete or update of provider_id, request_id, payment_id, kind, gross_cents, fee_cents
  on earning_entries execute function refuse_change();

-- Each job's entries summed, so that a month adds up from one index.
create table job_earnings (
  request_id uuid primary key references service_requests,
  provider_id uuid not null references provider_profiles,
  earned_at timestamptz(3) not null,
  gross_cents integer not null check (gross_cents >= 0),
  fee_cents integer not null check (fee_cents between 0 and gross_cents)
);
create index job_earnings_by_provider on job_earnings (provider_id, earned_at, request_id)
  include (gross_cents, fee_cents);

create function add_entry_to_job() returns trigger language plpgsql as $$
begin
  update job_earnings
  set gross_cents = gross_cents + new.gross_cents, fee_cents = fee_cents + new.fee_cents
  where request_id = new.request_id;
  if not found then
    insert into job_earnings
    values (new.request_id, new.provider_id, new.created_at, new.gross_cents, new.fee_cents);
  end if;
  return null;
end $$;
create trigger entries_add_up after insert on earning_entries
  for each row execute function add_entry_to_job();

create table receipts (
  request_id uuid primary key references service_requests,
  number bigint not null unique generated always as identity (start with 100001),
  -- Each party as they were at the time of the job; empty once they have deleted their account.
  trucker jsonb not null,
  provider jsonb not null,
  issued_at timestamptz(3) not null
);
