alter table payments
  -- What a short capture left unpaid is the next part of the same quote or extra.
  add column part smallint not null default 0,
  -- Set once the payment has been a hold.
  add column hold_expires_at timestamptz(3),
  -- The hold that this one takes over from.
  add column renews_id uuid references payments,
  add column renewal_count smallint not null default 0,
  -- From this time the hold does not count as held, though Complete still tries to capture it.
  add column renewal_failed_at timestamptz(3),
  -- What the cardholder's bank has taken back, as the processor last reported it.
  add column chargeback_cents integer not null default 0,
  -- When a capture is next looked up. Each of 1.0's is due at once.
  add column recheck_at timestamptz(3) default 'epoch';
alter table payments alter column recheck_at drop default;

update payments set hold_expires_at = created_at + interval '114 hours', check_at = updated_at
where state = 'authorized';

drop index never_charged_twice;
create unique index never_charged_twice on payments (coalesce(extra_id, request_id), part)
  where state in ('authorized', 'capturing', 'captured', 'refunded');
create index captures_to_recheck on payments (recheck_at)
  where recheck_at is not null and state in ('captured', 'refunded');

-- Why an entry of the kind 'refund' changes a capture's earnings, when no refund was issued.
alter table earning_entries
  add column cause text,
  drop constraint earning_entries_check,
  add constraint refund_entries_have_a_source
    check (num_nonnulls(refund_part_id, cause) = (kind = 'refund')::integer) not valid;

alter table payouts
  -- Of a payout recorded after a restore, the part that no earnings entry accounts for.
  add column unmatched_cents bigint not null default 0,
  -- The bank sent it back, and the processor keeps it until the provider's bank details are fixed.
  add column is_returned boolean not null default false;
create index returned_payouts on payouts (provider_id) where is_returned;

-- Money that moved without our asking, for the operator. domain/src/money-findings.js has the kinds.
create table money_findings (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  -- The processor's `ref` of the charge or payout.
  ref uuid not null,
  request_id uuid references service_requests,
  provider_id uuid references provider_profiles,
  -- Null if the processor did not report it.
  amount_cents bigint,
  created_at timestamptz(3) not null,
  resolved_at timestamptz(3)
);
create index open_money_findings on money_findings (created_at) where resolved_at is null;
create unique index one_finding_until_recorded on money_findings (kind, ref)
  where resolved_at is null and starts_with(kind, 'unknown_');
create index money_findings_by_ref on money_findings (ref);

-- How far `listChanges` has been read. A restore rewinds it, so what followed is read again.
create table processor_cursor (
  is_only_row boolean primary key default true check (is_only_row),
  cursor text
);
insert into processor_cursor default values;

-- Changes to refs that we lack, until each has been looked up.
create table unknown_changes (ref uuid primary key, type text not null, account_ref text);

-- Providers whose payout came due while no 1.0 server ran on this database. If it is a restored dump,
-- 1.0 may have paid them since, under a random ref that cannot be looked up.
create table missed_payouts (provider_id uuid primary key references provider_profiles);
insert into missed_payouts
select user_id from provider_profiles
where payout_account_ref is not null and payout_due_at <= now() and 0 < (
  select sum(net_cents) from earning_entries
  where provider_id = user_id and payout_status <> 'paid');
