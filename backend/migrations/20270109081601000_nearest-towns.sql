-- "Walcott, IA", or null more than 75 miles from any town.
create function town_at(lat float8, lng float8) returns text
language plpgsql stable parallel safe as $$
begin
  return (
    select concat(town ->> 'name', ', ', town ->> 'state') from nearest_town(point(lng, lat)) town
    where miles_between(lat, lng, (town ->> 'lat')::float8, (town ->> 'lng')::float8) <= 75);
end $$;

-- Existing rows are filled in after the towns are loaded, as reference data.
alter table provider_profiles add column base_town text;
alter table service_requests
  add column town text,
  -- The nearest town of each place that an answer names or once named, by that place's address.
  add column answer_towns jsonb not null default '{}';

create function set_request_towns() returns trigger language plpgsql as $$
begin
  new.town := town_at(new.lat, new.lng);
  new.answer_towns := new.answer_towns || (
    select coalesce(jsonb_object_agg(
      value ->> 'address', town_at((value ->> 'lat')::float8, (value ->> 'lng')::float8)), '{}')
    from jsonb_each(new.answers) where value ->> 'address' is not null);
  return new;
end $$;
create trigger set_request_towns before insert or update of lat, lng, answers on service_requests
  for each row when (new.ended_at is null) execute function set_request_towns();

-- 1.0 gave the exact address to every provider that it notified. Remove it where the truck may
-- still be there.
update notifications n set body = r.service_label
from service_requests r
where r.ended_at is null and n.request_id = r.id
  and n.user_id <> r.trucker_id and n.user_id is distinct from r.provider_id;
