create index requests_by_age on service_requests (created_at, id);
create index open_emergencies on service_requests (created_at)
  where status = 'open' and urgency = 'emergency';
create index running_jobs_by_promise on service_requests (promised_at)
  where status in ('assigned', 'en_route', 'on_site');
create index open_disputes_by_age on disputes (created_at) where closed_at is null;
create index payments_by_capture_time on payments (captured_at) include (state, amount_cents)
  where captured_at is not null;
create index entries_of_failed_payouts on earning_entries (provider_id)
  where payout_id is null and payout_status = 'failed';
create index providers_by_base on provider_profiles using gist (point(base_lng, base_lat));
create index passes_by_request on lead_passes (request_id);
create index users_by_age on users (created_at, id);
create index users_by_phone on users (phone);

-- The words of a name, without case, accents or apostrophes. The cost keeps the planner on the index.
create function split_name(name text) returns tsvector
language plpgsql immutable parallel safe cost 10000 as $$
begin
  return array_to_tsvector(array_remove(regexp_split_to_array(
    lower(translate(name,
      'ÀÁÂÃÄÅÇÈÉÊËÌÍÎÏÑÒÓÔÕÖØÙÚÛÜÝĆČŠŽŁàáâãäåçèéêëìíîïñòóôõöøùúûüýćčšžł''’',
      'AAAAAACEEEEIIIINOOOOOOUUUUYCCSZLaaaaaaceeeeiiiinoooooouuuuyccszl')),
    '[[:space:][:punct:]]+'), ''));
end $$;
create index users_by_name on users using gin (split_name(display_name));

-- Matches a name that has, in any order, a word that starts with each word of `search`.
create function to_name_query(search text) returns tsquery
language sql immutable parallel safe
return (
  select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
  from unnest(tsvector_to_array(split_name(search))) word);

-- One row: the result of the latest audit, and the request for the next.
create table latest_audit (
  is_only_row boolean primary key default true check (is_only_row),
  due_at timestamptz(3),
  finished_at timestamptz(3),
  -- Null if the audit did not finish.
  checked_count integer,
  problem_count integer not null default 0,
  problems text[] not null default '{}'
);
insert into latest_audit default values;
