-- Servers that start together take turns.
select pg_advisory_xact_lock(hashtext('stand-in processor'));

create schema if not exists processor;

-- Like a real processor's tokens, these say how a card behaves and never what its number is.
create table if not exists processor.tokens (
  token text primary key,
  card jsonb not null
);

create table if not exists processor.cards (
  method_ref text primary key,
  user_id text not null,
  card jsonb not null
);

create table if not exists processor.charges (
  ref text primary key,
  position bigint generated always as identity,
  state text not null,
  amount_cents bigint not null,
  captured_cents bigint not null default 0,
  refunded_cents bigint not null default 0,
  method_ref text not null,
  behavior text,
  decline_code text,
  expires_at timestamptz not null
);

create table if not exists processor.refunds (
  refund_ref text primary key,
  ref text not null,
  amount_cents bigint not null,
  state text not null
);

create table if not exists processor.payout_accounts (
  account_ref text primary key,
  ready boolean not null default false
);

create table if not exists processor.payouts (
  ref text primary key,
  account_ref text not null,
  amount_cents bigint not null,
  -- Null if it failed.
  arrives_at timestamptz
);

create table if not exists processor.entry_sessions (
  id text primary key,
  return_url text not null
);

-- When each idempotency key was first used. Kept only while a quirk needs it.
create table if not exists processor.keys (
  key text primary key,
  first_used_at timestamptz not null
);

-- A ledger that release 1.0 created lacks these columns.
alter table processor.charges
  add column if not exists return_url text,
  add column if not exists chargeback_cents bigint not null default 0,
  add column if not exists revision bigint;
alter table processor.payout_accounts add column if not exists return_url text;
alter table processor.payouts
  add column if not exists funded_at timestamptz,
  add column if not exists is_returned boolean not null default false,
  add column if not exists revision bigint;

-- `revision` orders the changes that `listChanges` reports.
create sequence if not exists processor.revisions;
create or replace function processor.set_revision() returns trigger language plpgsql as $$
begin
  new.revision = nextval('processor.revisions');
  return new;
end $$;
create or replace trigger set_revision before insert or update on processor.charges
  for each row execute function processor.set_revision();
create or replace trigger set_revision before insert or update on processor.payouts
  for each row execute function processor.set_revision();
