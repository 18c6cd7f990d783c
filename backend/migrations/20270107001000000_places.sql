-- Points are (lng, lat), and so are the pairs of a `line`. A `key` is a name as it is searched for.

create extension if not exists fuzzystrmatch;

create table default_places (edition text primary key);

create table towns (
  name text not null,
  state text not null,
  key text collate "C" not null,
  population int not null,
  spot point not null,
  -- False for a second name, a neighborhood or a ZIP's center: found by name, never measured from.
  is_landmark boolean not null
);
create index on towns (key, state);
create index on towns (reverse(key), state);
create index on towns using gist (spot) where is_landmark;

create table zip_codes (
  zip text collate "C" primary key,
  name text not null,
  state text not null,
  spot point not null
);

-- An imported row's id is a hash of its content, so that importing it again adds nothing.
create table road_pieces (
  id uuid primary key,
  name text not null,
  kind text not null check (kind in ('interstate', 'us', 'state', 'street')),
  line float8[] not null,
  bounds box not null
);
create index on road_pieces using gist (bounds);

create table highway_exits (
  id uuid primary key,
  highway text not null,
  number int not null,
  sign text not null,
  state text,
  spot point not null
);
create index on highway_exits (number, highway);
create index on highway_exits using gist (spot);

create table address_ranges (
  id uuid primary key,
  street text not null,
  key text collate "C" not null,
  first_number int not null,
  last_number int not null,
  step int not null check (step in (1, 2)),
  state text not null,
  zip text collate "C",
  cell int not null,
  line float8[] not null,
  bounds box not null
);
create index on address_ranges (cell, key);
create index on address_ranges (key, state);
create index on address_ranges using gist (bounds);

-- The index orders by degrees, which overstates east-west distance, so its first few are re-ranked.
create function nearest_town(here point) returns setof json
language sql stable parallel safe rows 1
begin atomic
  select json_build_object('name', name, 'state', state, 'lat', spot[1], 'lng', spot[0])
  from (select * from towns where is_landmark order by spot <-> here limit 16) nearby
  order by miles_between(here[1], here[0], spot[1], spot[0])
  limit 1;
end;
