import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

import { isStateIn } from "./state-groups.js";

const savedBy = (userId) => sql`user_id = ${userId} and removed_at is null`;

/** The user's card `methodId` or, without one, their selected card. */
export const buildChosenMethod = (userId, methodId) => sql`(
  select json_build_object('method_ref', method_ref, 'brand', brand, 'last4', last4)
  from payment_methods where ${savedBy(userId)} and id = coalesce(${methodId}, id)
  order by choice desc limit 1
)`;

export const selectMethods = (db, userId) =>
  db.all(sql`
    select id, brand, last4, exp_month, exp_year, choice = max(choice) over () as selected
    from payment_methods where ${savedBy(userId)} order by created_at, id`);

/** Saving a card again selects it. */
export const upsertMethod = (db, userId, card, now) =>
  db.first(sql`
    insert into payment_methods (user_id, method_ref, brand, last4, exp_month, exp_year, created_at)
    values (${userId}, ${card.methodRef}, ${card.brand}, ${card.last4}, ${card.expMonth},
      ${card.expYear}, ${now})
    on conflict (user_id, method_ref) do update
    set exp_month = excluded.exp_month, exp_year = excluded.exp_year,
      choice = default, removed_at = null
    returning id, brand, last4, exp_month, exp_year, true as selected`);

/** A card that is entered again replaces its earlier entries, whose ZIP or code may be wrong. */
export const markDuplicatesRemoved = (db, methodId, now) =>
  db.run(sql`
    update payment_methods earlier set removed_at = ${now}
    from payment_methods latest
    where latest.id = ${methodId} and earlier.user_id = latest.user_id
      and earlier.removed_at is null and earlier.choice < latest.choice
      and (earlier.brand, earlier.last4, earlier.exp_month, earlier.exp_year)
        = (latest.brand, latest.last4, latest.exp_month, latest.exp_year)`);

export const markMethodSelected = (db, userId, id) =>
  db.first(sql`
    update payment_methods set choice = default where id = ${id} and ${savedBy(userId)}
    returning id, brand, last4, exp_month, exp_year, true as selected`);

export const markMethodRemoved = (db, userId, id, now) =>
  db.run(sql`
    update payment_methods set removed_at = ${now} where id = ${id} and ${savedBy(userId)}`);

export const markMethodsRemoved = (db, userId, now) =>
  db.run(sql`update payment_methods set removed_at = ${now} where ${savedBy(userId)}`);

// A removed card stays with the processor for as long as a hold on it may be captured.
const unusedRemovedMethods = sql`
  select id, method_ref from payment_methods m
  where removed_at is not null and not exists (
    select from payments p
    where p.payer_id = m.user_id and p.method_ref = m.method_ref
      and ${isStateIn(sql`p.state`, "usingCard")})`;

export const findUnusedRemovedMethod = (db, id) =>
  db.first(sql`${unusedRemovedMethods} and id = ${id}`);

export const findUnusedRemovedMethods = (db, page) => selectBatch(db, unusedRemovedMethods, page);

export const deleteRemovedMethod = (db, id) =>
  db.run(sql`
    with m as (
      delete from payment_methods where id = ${id} and removed_at is not null
      returning user_id, method_ref
    )
    update payments p set method_ref = null
    from m where p.payer_id = m.user_id and p.method_ref = m.method_ref`);
