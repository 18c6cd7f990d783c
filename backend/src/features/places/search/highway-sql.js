import { sql } from "#src/platform/database";

/** Near a state line the nearest town can be across it, so several are read. */
const buildStatesAround = (point) =>
  sql`array(select t.state from towns t where is_landmark order by t.spot <-> ${point} limit 4)`;

/** Exits with `number`, nearest first, on any highway if `names` is null. */
export const findExits = (db, { names, number, states, near }) =>
  db.all(sql`
    select highway, sign, spot[1] as lat, spot[0] as lng from highway_exits e
    where number = ${number} and (${names}::text[] is null or highway = any(${names}))
      and (${states}::text[] is null
        or coalesce(state = any(${states}), ${states} && ${buildStatesAround(sql`e.spot`)}))
    order by miles_between(${near?.lat}, ${near?.lng}, spot[1], spot[0]), highway, sign, spot[0]
    limit 40`);

/** One point for each exit whose number is from `first` to `last`, though it has several ramps. */
export const findExitsInRange = (db, { names, first, last, states }) =>
  db.all(sql`
    select highway, state, number, avg(spot[1]) as lat, avg(spot[0]) as lng from highway_exits
    where highway = any(${names}) and number between ${first} and ${last}
      and (${states}::text[] is null or state is null or state = any(${states}))
    group by highway, state, number, round(spot[0] * 5), round(spot[1] * 5)`);

/** The road `lines` and the `exits` of the highways with these `names`, around a point. */
export const findHighwayGeometry = (db, names, { lat, lng }, miles) =>
  db.first(sql`
    select
      (select coalesce(json_agg(json_build_object('highway', name, 'line', line)), '[]')
        from road_pieces where name = any(${names}) and bounds && area) as lines,
      (select coalesce(json_agg(json_build_object('highway', highway, 'lat', spot[1], 'lng', spot[0])), '[]')
        from highway_exits where highway = any(${names}) and spot <@ area) as exits
    from box_around(${lat}, ${lng}, ${miles}) area`);

/** For each of `points`, its nearest `town`, and whether it `is_in_states` unless those are null. */
export const findLocalities = (db, points, states) =>
  db.all(sql`
    select (select town from nearest_town(point(lng, lat)) town) as town,
      ${states}::text[] is null or ${states} && ${buildStatesAround(sql`point(lng, lat)`)} as is_in_states
    from unnest(${points.map(({ lat }) => lat)}::float8[], ${points.map(({ lng }) => lng)}::float8[])
      with ordinality as points (lat, lng, index)
    order by index`);
