-- The request's current payment link. Null if it has none, or it was revoked.
alter table service_requests add column payment_link_id uuid;
create unique index requests_by_payment_link on service_requests (payment_link_id)
  where payment_link_id is not null;

-- Someone who gave their details on a payment link. A payer is not an account.
create table payers (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references service_requests,
  payment_link_id uuid not null,
  -- Erasure clears these five, except the company and PO number that a receipt prints.
  name text,
  company text,
  po_number text,
  channel text check (channel in ('phone', 'email')),
  address text,
  created_at timestamptz(3) not null,
  erased_at timestamptz(3)
);
create index payers_by_request on payers (request_id);
create index payers_by_erasure on payers (erased_at);
create index payers_by_address on payers (address);
create index payers_by_po_number on payers (lower(po_number));
create index payers_by_name on payers using gin (split_name(company || ' ' || coalesce(name, '')));

-- Each of these columns now holds the id of either an account or a payer.
alter table service_requests drop constraint service_requests_payer_id_fkey;
alter table payments drop constraint payments_trucker_id_fkey;
alter table payment_methods drop constraint payment_methods_user_id_fkey;

-- The bill-to company and references, once the customer has edited them.
alter table receipts add column billing jsonb;

-- What a provider prints on its receipts.
create table invoice_details (
  provider_id uuid primary key references provider_profiles,
  legal_name text not null,
  street_address text not null,
  tax_number text
);
