import { sql } from "#src/platform/database";

/** The name of the post office of address range `a`, or null for an unknown ZIP. */
export const postOffice = sql`
  (select z.name from zip_codes z where z.zip = a.zip and z.state = a.state)`;

/** The columns that describe address range `a`. */
export const rangeColumns = sql`
  a.street, a.first_number, a.last_number, a.step, a.state, a.zip, a.line,
  ${postOffice} as post_office`;

/** The nearest town, and the roads, exits and address ranges that may be within their `reach`. */
export function findSurroundings(db, { lat, lng }, reach) {
  const within = (miles) => sql`(select box_around(${lat}, ${lng}, ${miles}))`;
  return db.first(sql`
    select
      (select town from nearest_town(point(${lng}, ${lat})) town) as town,
      (select coalesce(json_agg(road), '[]') from (
        select name, kind, line from road_pieces
        where bounds && ${within(reach.highway)}
          and (kind <> 'street' or bounds && ${within(reach.street)})
      ) road) as roads,
      (select coalesce(json_agg(exit), '[]') from (
        select highway, sign, spot[1] as lat, spot[0] as lng from highway_exits
        where spot <@ ${within(reach.exit)}
      ) exit) as exits,
      (select coalesce(json_agg(range), '[]') from (
        select ${rangeColumns} from address_ranges a where a.bounds && ${within(reach.street)}
      ) range) as ranges`);
}
