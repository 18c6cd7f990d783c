alter table service_requests
  -- When the provider marked On site.
  add column arrived_at timestamptz(3),
  add column arrival_verified boolean not null default false,
  add column work_authorized_at timestamptz(3),
  -- Since when the trucker's "Nobody's here" has stood. Authorizing the work clears it.
  add column absence_reported_at timestamptz(3),
  -- The provider's latest estimate. Null until they revise promised_at.
  add column expected_at timestamptz(3),
  -- What the ending charged in place of the approved total: a callout fee or a lowered price.
  add column final_amount_cents integer;

-- Only the rules of a job that is on site read these columns, so ended jobs are not rewritten.
update service_requests r
set (arrived_at, work_authorized_at, arrival_verified) = (
  select (select min(created_at) from request_events where request_id = r.id and type = 'arrive'),
    min(answered_at), count(*) > 0
  from extras where request_id = r.id and status = 'approved')
where ended_at is null and status = 'on_site';

-- Where the provider's phone was, as {lat, lng, accuracy_m}. Account deletion clears it, so the
-- append-only trigger does not list it.
alter table request_events add column position jsonb;

-- The newest position of each job's service truck. Free space keeps its updates on the same page.
create table provider_positions (
  request_id uuid primary key references service_requests,
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  accuracy_m float8,
  recorded_at timestamptz(3) not null
) with (fillfactor = 70);
