-- The jobs that count toward a provider's track record: those on which $50 stayed paid, and those
-- that it failed to show for or backed out of, unless it had been told to wait for a card.
create view qualifying_jobs as
select r.id as request_id, r.provider_id, r.trucker_id, r.ended_at, r.status = 'paid' as is_served,
  r.status = 'paid' and arrival.is_on_time is true as is_on_time, ratings.stars
from service_requests r
  left join job_earnings earnings on earnings.request_id = r.id
  left join ratings on ratings.request_id = r.id,
  lateral (
    -- Once the driver has contradicted On site, the arrival is when they authorized the work.
    select case when bool_or(type = 'report_absence' or details ->> 'reason' = 'nobody_came')
        then min(created_at) filter (where type = 'authorize_work')
        else min(created_at) filter (where type = 'arrive') end
      <= r.promised_at + interval '10 minutes' as is_on_time,
      coalesce(max(id) filter (where type = 'fail_renewal'), 0)
        > coalesce(max(id) filter (where type = 'renew_hold'), 0) as is_waiting_for_card
    from request_events where request_id = r.id
  ) arrival
where (r.ending in ('no_show', 'back_out') and not arrival.is_waiting_for_card)
  or (r.status = 'paid' and earnings.gross_cents >= 5000);

-- A copy of that view, which triggers keep current.
create table counted_jobs (
  request_id uuid primary key,
  provider_id uuid not null,
  trucker_id uuid not null,
  ended_at timestamptz(3) not null,
  is_served boolean not null,
  is_on_time boolean not null,
  stars integer
);

-- Each driver counts once: by their latest counted job, and by their latest rating of one.
create table track_records (
  provider_id uuid primary key references provider_profiles,
  driver_count integer not null default 0,
  served_count integer not null default 0,
  on_time_count integer not null default 0,
  rating_count integer not null default 0,
  rating_total integer not null default 0
);

create function rebuild_track_records() returns void language plpgsql as $$
begin
  truncate counted_jobs, track_records;
  insert into counted_jobs select * from qualifying_jobs;
  insert into track_records
  select provider_id, count(*), count(*) filter (where is_served),
    count(*) filter (where is_on_time), count(stars), coalesce(sum(stars), 0)
  from (
    select provider_id, bool_or(is_served) as is_served,
      (array_agg(is_on_time order by ended_at desc, request_id desc))[1] as is_on_time,
      (array_agg(stars order by ended_at desc, request_id desc) filter (where stars is not null))[1]
        as stars
    from counted_jobs group by provider_id, trucker_id
  ) drivers
  group by provider_id;
end $$;

select rebuild_track_records();

create index counted_jobs_by_pair on counted_jobs (provider_id, trucker_id, ended_at, request_id);
create index rated_jobs_by_pair on counted_jobs (provider_id, trucker_id, ended_at, request_id)
  where stars is not null;

-- Adds one driver's share to a provider's totals, or subtracts it if `sign` is -1.
create function add_driver_to_track_record(provider uuid, trucker uuid, sign integer) returns void
language plpgsql as $$
begin
  with jobs as not materialized (
    select * from counted_jobs where provider_id = provider and trucker_id = trucker
  )
  update track_records
  set driver_count = driver_count + sign,
    served_count = served_count + sign * (exists (select from jobs where is_served))::integer,
    on_time_count = on_time_count + sign * latest.is_on_time::integer,
    rating_count = rating_count + sign * (rated.stars is not null)::integer,
    rating_total = rating_total + sign * coalesce(rated.stars, 0)
  from (select is_on_time from jobs order by ended_at desc, request_id desc limit 1) latest
    left join (
      select stars from jobs where stars is not null order by ended_at desc, request_id desc limit 1
    ) rated on true
  where provider_id = provider;
end $$;

-- Recounts the job of the changed row. Its cost does not depend on the provider's job count.
create function recount_job() returns trigger language plpgsql as $$
declare
  job record;
begin
  select id, provider_id, trucker_id into job from service_requests
  where id = coalesce(new.request_id, old.request_id) and ending in ('settle', 'no_show', 'back_out');
  if not found then
    return null;
  end if;

  -- The update changes nothing, and locks the totals.
  insert into track_records as totals (provider_id) values (job.provider_id)
  on conflict (provider_id) do update set driver_count = totals.driver_count;

  perform add_driver_to_track_record(job.provider_id, job.trucker_id, -1);
  delete from counted_jobs where request_id = job.id;
  insert into counted_jobs select * from qualifying_jobs where request_id = job.id;
  perform add_driver_to_track_record(job.provider_id, job.trucker_id, 1);
  return null;
end $$;

create trigger recount_job after insert on request_events for each row
  when (new.type in ('settle', 'no_show', 'back_out') or new.details ->> 'reason' = 'nobody_came')
  execute function recount_job();
create trigger recount_job after update of gross_cents on job_earnings
  for each row execute function recount_job();
create trigger recount_job after insert or delete on ratings
  for each row execute function recount_job();
