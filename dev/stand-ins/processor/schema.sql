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
