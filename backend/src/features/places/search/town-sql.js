import { sql } from "#src/platform/database";

const CANDIDATES = 8;

const townColumns = sql`t.name, t.state, t.key, t.spot[1] as lat, t.spot[0] as lng`;

// A town ten times as far away needs thirty times the people to rank the same.
const pull = (near) => sql`
  log(t.population + 100) - 1.5 * log(10 + coalesce(
    miles_between(${near?.lat}, ${near?.lng}, t.spot[1], t.spot[0]), 0))`;

const eachOf = (readings) => sql`
  unnest(${readings.map(({ key }) => key)}::text[], ${readings.map(({ states }) => states?.join())}::text[])
    with ordinality as r(key, states, position)`;

const isInState = sql`(r.states is null or strpos(r.states, t.state) > 0)`;

/** For each reading, the towns whose key is its key or starts with it. */
export const findTownsByStart = (db, readings, near) =>
  db.all(sql`
    select r.position - 1 as reading, found.* from ${eachOf(readings)}, lateral (
      select ${townColumns}, ${pull(near)} as pull from towns t
      where t.key >= r.key and t.key < r.key || '~' and ${isInState}
      order by t.key = r.key desc, pull desc
      limit ${CANDIDATES}
    ) found`);

/**
 * For each reading, the towns within two `edits` of its key. One typo cannot touch both ends of a
 * name, so the candidates are those that start or end as it does.
 */
export const findTownsByLikeness = (db, readings, near) =>
  db.all(sql`
    select r.position - 1 as reading, found.* from ${eachOf(readings)},
      least(3, (length(r.key) - 1) / 2) as size,
      left(r.key, size) as front,
      left(reverse(r.key), size) as back,
      lateral (
        select ${townColumns}, ${pull(near)} as pull, levenshtein(t.key, r.key) as edits
        from towns t
        where (t.key >= front and t.key < front || '~'
            or reverse(t.key) >= back and reverse(t.key) < back || '~')
          and case when ${isInState} then levenshtein_less_equal(t.key, r.key, 2) <= 2 end
        order by edits, translate(t.key, r.key, '') = '' desc, pull desc
        limit ${CANDIDATES}
      ) found`);

export const findZip = (db, zip) =>
  db.first(sql`
    select zip, name, state, spot[1] as lat, spot[0] as lng from zip_codes where zip = ${zip}`);
