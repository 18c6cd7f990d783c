alter table payments rename column trucker_id to payer_id;
create index payments_by_payer on payments (payer_id);

alter table service_requests
  -- Whose hold booked the job. Null until then.
  add column payer_id uuid references users,
  -- Incremented with every change to the request's view.
  add column version integer not null default 1;

update service_requests set payer_id = trucker_id where provider_id is not null;

create table request_events (
  request_id uuid not null references service_requests,
  id bigint generated always as identity,
  -- A transition of the lifecycle table, or another action such as 'send_quote'.
  type text not null,
  -- The status that the event led to. Null unless it changed the status.
  status request_status,
  actor_kind text not null,
  -- Null for the system and the command line. No foreign key: not every actor is an account.
  actor_id uuid,
  -- Ids and amounts only. Users' text stays in tables that account deletion erases.
  details jsonb not null default '{}',
  created_at timestamptz(3) not null,
  primary key (request_id, id)
);

-- 1.0 recorded no actor, so it is inferred from the transition. An operator's completion of a job
-- that was on site cannot be distinguished from the provider's.
insert into request_events (request_id, type, status, actor_kind, actor_id, details, created_at)
select r.id, action.type, step.status, actor.kind,
  case actor.kind when 'trucker' then r.trucker_id when 'provider' then r.provider_id end,
  '{"inferred": true}', step.at
from service_requests r,
  rows from (jsonb_to_recordset(r.timeline) as (status request_status, at timestamptz))
    with ordinality as step (status, at, index),
  lateral (
    select case step.status
      when 'open' then 'post'
      when 'assigned' then 'accept'
      when 'en_route' then 'depart'
      when 'on_site' then 'arrive'
      when 'completed' then
        case when r.timeline @> '[{"status": "on_site"}]' then 'complete' else 'operator_complete' end
      else r.ending end as type
  ) action,
  lateral (
    select case
      when action.type in ('depart', 'arrive', 'complete', 'back_out') then 'provider'
      when action.type in ('operator_cancel', 'operator_complete') then 'operator'
      when action.type in ('settle', 'expire') then 'system'
      else 'trucker' end as kind
  ) actor
order by r.created_at, r.id, step.index;

alter table service_requests drop column timeline;

create function reject_event_change() returns trigger language plpgsql as $$
begin
  raise exception 'Table % is append-only.', tg_table_name;
end $$;
create trigger events_are_append_only
  before delete or update of request_id, id, type, status, actor_kind, actor_id, details, created_at
  on request_events execute function reject_event_change();
