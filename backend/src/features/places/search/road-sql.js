import { sql } from "#src/platform/database";

import { cellsAround } from "../address-ranges.js";
import { postOffice, rangeColumns } from "../reverse-sql.js";

const pointOf = (near) => sql`point(${near?.lng}, ${near?.lat})`;

/**
 * One range for each street and ZIP among `candidates`: the one with `number`, or the closest.
 * The nearest `town` is slow to find, so it is null where the ZIP's post office names the locality.
 */
const selectBestRanges = (candidates, number, near) => sql`
  select ${rangeColumns}, a.has_number,
    case when ${postOffice} is null
      then (select town from nearest_town(center(a.bounds)) town) end as town
  from (
    select * from (
      select distinct on (street, zip) *,
        coalesce(${number}::int between symmetric first_number and last_number
          and (${number} - first_number) % step = 0, false) as has_number
      from (${candidates}) candidate
      order by street, zip, has_number desc, abs(first_number - ${number}),
        center(bounds) <-> ${pointOf(near)}, id
    ) best
    order by center(bounds) <-> ${pointOf(near)}, has_number desc
    limit 24
  ) a`;

/** Streets around a point with this key or, if `isUnfinished`, one that starts with it. */
export function findRangesAround(db, { key, number, isUnfinished }, near) {
  const candidates = sql`
    select * from address_ranges
    where cell = any(${cellsAround(near)}) and key between ${key} and ${isUnfinished ? `${key}~` : key}`;
  return db.all(selectBestRanges(candidates, number, near));
}

/** With no town to look around, only so many ranges are read: enough for any but a common name. */
export function findRangesAnywhere(db, { key, number }, states, near) {
  const candidates = sql`
    select * from address_ranges
    where key = ${key} and state between ${states?.[0] ?? "AA"} and ${states?.[0] ?? "ZZ"}
    limit 500`;
  return db.all(selectBestRanges(candidates, number, near));
}
