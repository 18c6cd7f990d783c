import { after, HOUR } from "@fourways/domain/time";

import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

import { hasValidToken } from "./payer-sql.js";

const payersWithRequests = sql`payers payer join service_requests r on r.id = payer.request_id`;

const selectPayers = (db, condition, page) =>
  selectBatch(
    db,
    sql`select payer.id, payer.request_id from ${payersWithRequests} where ${condition}`,
    page,
  );

const canOweMore = sql`(r.ended_at is null or exists (
  select from payments where request_id = r.id and state in ('capturing', 'uncollected')))`;

// A call that was in flight can save a card just after its payer's erasure.
export const selectPayersWithUnneededCards = (db, now, page) =>
  selectPayers(
    db,
    sql`(payer.erased_at is null or payer.erased_at > ${after(now, -HOUR)})
      and exists (select from payment_methods where user_id = payer.id and removed_at is null)
      and not (${hasValidToken(now)} and ${canOweMore})`,
    page,
  );

// An open dispute or a debt still needs the statement and the address of the job's payer.
const isErasable = (now) => sql`
  payer.erased_at is null and not ${hasValidToken(now)} and not (r.disputed and r.payer_id = payer.id)
  and not exists (
    select from payments where request_id = r.id and payer_id = payer.id and state = 'uncollected')`;

export const selectErasablePayers = (db, now, page) => selectPayers(db, isErasable(now), page);

/** Resolves to 0 if the payer is no longer due for erasure. */
export const anonymizePayer = (db, id, now) =>
  db.run(sql`
    with erased as (
      update payers payer
      set name = null, channel = null, address = null, erased_at = ${now},
        company = case when r.payer_id = payer.id then company end,
        po_number = case when r.payer_id = payer.id then po_number end
      from service_requests r
      where payer.id = ${id} and r.id = payer.request_id and ${isErasable(now)}
      returning payer.id, payer.request_id
    ), erased_statements as (
      update disputes d set description = null, body_hash = null
      from erased where d.request_id = erased.request_id and d.reporter_id = erased.id
    )
    select from erased`);
