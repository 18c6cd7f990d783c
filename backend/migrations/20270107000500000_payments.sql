-- Saved cards. The number stays with the processor, which knows the card as `method_ref`.
create table payment_methods (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  method_ref text not null,
  brand text not null,
  last4 text not null check (char_length(last4) <= 4),
  exp_month integer not null,
  exp_year integer not null,
  -- Drawn afresh each time the card is chosen, so a user's highest is their selected card.
  choice bigint generated always as identity,
  created_at timestamptz(3) not null,
  -- The row goes once the processor has forgotten the card too.
  removed_at timestamptz(3),
  unique (user_id, method_ref)
);
create index removed_payment_methods on payment_methods (removed_at) where removed_at is not null;

create type extra_status as enum ('pending', 'approved', 'declined', 'lapsed', 'voided');

create table extras (
  id uuid primary key,
  request_id uuid not null references service_requests,
  description text not null check (char_length(description) between 1 and 300),
  amount_cents integer not null check (amount_cents between 100 and 10000000),
  status extra_status not null default 'pending',
  body_hash bytea,
  created_at timestamptz(3) not null,
  answered_at timestamptz(3),
  unique (request_id, id)
);

create type payment_kind as enum ('job', 'extra', 'callout_fee');
create type payment_status as enum ('authorized', 'captured', 'voided', 'failed', 'refunded');
-- features/payments/payment-state.js says what each means, and which can follow which.
create type payment_state as enum (
  'authorizing', 'awaiting_bank', 'declined', 'abandoned', 'authorized', 'voiding', 'voided',
  'capturing', 'uncollected', 'replaced', 'captured', 'refunded'
);

-- One row for each hold that was asked for. Its id is the `ref` that the processor knows it by.
create table payments (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  request_id uuid not null references service_requests,
  trucker_id uuid not null references users,
  kind payment_kind not null,
  quote_id uuid references quotes,
  extra_id uuid,
  held_cents integer not null,
  -- What is charged: the whole hold, or the callout fee out of it.
  amount_cents integer not null check (amount_cents between 1 and held_cents),
  platform_fee_cents integer not null check (platform_fee_cents between 0 and amount_cents),
  currency text not null default 'USD' check (currency = 'USD'),
  -- Cleared when the card is removed.
  method_ref text,
  -- These two stay for the receipt, until the trucker deletes their account.
  card_brand text,
  card_last4 text,
  state payment_state not null default 'authorizing',
  -- What the API shows. An attempt that is still undecided has no status.
  status payment_status generated always as (
    case
      when state in ('authorized', 'capturing', 'voiding') then 'authorized'::payment_status
      when state in ('declined', 'abandoned', 'uncollected', 'replaced') then 'failed'
      when state = 'voided' then 'voided'
      when state = 'captured' then 'captured'
      when state = 'refunded' then 'refunded'
    end
  ) stored,
  processor_txn_id text,
  decline_code text,
  action_url text,
  -- When the sweep next takes this payment up. Null while nothing is owed to the processor.
  check_at timestamptz(3),
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  captured_at timestamptz(3),
  foreign key (request_id, extra_id) references extras (request_id, id),
  constraint pays_for_one_thing
    check ((kind = 'extra') = (extra_id is not null) and (kind = 'extra') = (quote_id is null)),
  constraint unfinished_payments_are_swept
    check (check_at is not null or state not in ('authorizing', 'awaiting_bank', 'capturing', 'voiding'))
);
create index payments_by_request on payments (request_id, position);
create index payments_to_check on payments (check_at) where check_at is not null;
create index uncollected_payments on payments (trucker_id) where state = 'uncollected';
-- A job, and each of its extras, is tried once at a time and charged once at most.
create unique index one_attempt_at_a_time on payments (coalesce(extra_id, request_id))
  where state in ('authorizing', 'awaiting_bank');
create unique index never_charged_twice on payments (coalesce(extra_id, request_id))
  where state in ('authorized', 'capturing', 'captured', 'refunded');

-- When both parties were reminded that the job is overdue.
alter table service_requests add column reminded_at timestamptz(3);
