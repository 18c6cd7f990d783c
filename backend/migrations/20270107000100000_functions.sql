-- Straight-line (haversine) miles.
create function miles_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 3958.7613::float8 * asin(least(1, sqrt(
  (1 - cos(radians(lat2 - lat1))) / 2
  + cos(radians(lat1)) * cos(radians(lat2)) * (1 - cos(radians(lng2 - lng1))) / 2
)));

-- A box of (lng, lat) that holds every point within `miles`, for a GiST index to narrow a search.
-- It spans all longitudes where the circle would cross a pole or the antimeridian.
create function box_around(lat float8, lng float8, miles float8) returns box
language plpgsql immutable parallel safe as $$
declare
  half_height float8 := miles / 69;
  half_width float8 := half_height / cos(radians(least(abs(lat) + half_height, 89.99)));
begin
  if abs(lng) + half_width > 180 then
    return box(point(-180, lat - half_height), point(180, lat + half_height));
  end if;
  return box(point(lng - half_width, lat - half_height), point(lng + half_width, lat + half_height));
end $$;

-- A time as the API spells it, for JSON that is built in SQL.
create function iso_time(at timestamptz) returns text
language sql stable parallel safe
return to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
