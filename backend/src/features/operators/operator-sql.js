import { sql } from "#src/platform/database";

/** Adds the operator, or restores one that was removed. */
export const upsertOperator = (db, { channel, address, name }, now) =>
  db.first(sql`
    insert into operators (channel, address, name, created_at)
    values (${channel}, ${address}, ${name}, ${now})
    on conflict (address) do update
    set removed_at = null, name = coalesce(excluded.name, operators.name)
    returning id`);

/** Also deletes the operator's sessions. Resolves to nothing if there is no such operator. */
export const markOperatorRemoved = (db, address, now) =>
  db.first(sql`
    with removed as (
      update operators set removed_at = ${now}
      where address = ${address} and removed_at is null returning id
    ),
    sessions as (delete from operator_sessions using removed where operator_id = removed.id)
    select id from removed`);

export const selectOperators = (db) =>
  db.all(sql`
    select channel, address, name from operators where removed_at is null order by created_at, id`);

/** `operator` is the SQL alias of an operators row. One with no name goes by its address. */
export const buildOperatorName = (operator) => sql`coalesce(${operator}.name, ${operator}.address)`;

export const findOperator = (db, address) =>
  db.first(sql`
    select id, ${buildOperatorName(sql`o`)} as name from operators o
    where address = ${address} and removed_at is null`);
