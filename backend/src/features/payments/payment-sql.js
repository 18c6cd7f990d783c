import { CURRENCY, platformFee } from "@fourways/domain/money";

import { buildVersionUpdate } from "#src/features/requests/request-sql";
import { selectBatch } from "#src/platform/batches";
import { buildJsonRow, sql } from "#src/platform/database";

import { buildChosenMethod } from "./method-sql.js";
import { isStateIn } from "./state-groups.js";

export const paymentColumns = sql`
  id, request_id, payer_id, kind, quote_id, extra_id, amount_cents, currency, method_ref, state,
  status, processor_txn_id, decline_code, action_url, check_at, created_at, updated_at, part,
  renews_id`;

const paymentJson = sql`${buildJsonRow(paymentColumns)} as payment`;

/** Runs a `statement` that returns `paymentJson`, and resolves to rows of `paymentColumns`. */
export async function queryPayments(db, statement) {
  const rows = await db.all(statement);
  return rows.map(({ payment }) => ({
    ...payment,
    check_at: payment.check_at && new Date(payment.check_at),
    created_at: new Date(payment.created_at),
    updated_at: new Date(payment.updated_at),
  }));
}

const queryPayment = async (db, statement) => (await queryPayments(db, statement))[0];

/** An item is what one payment pays for: a request's job, or one of its extras. */
const isFor = (item) =>
  sql`request_id = ${item.request_id} and extra_id is not distinct from ${item.extra_id}`;

const undecidedAttemptFor = (item) => sql`
  select ${paymentColumns} from payments
  where ${isFor(item)} and ${isStateIn(sql`state`, "undecided")}`;

export const findPayment = (db, id) =>
  db.first(sql`select ${paymentColumns} from payments where id = ${id}`);

export const findUndecidedAttempt = (db, item) => db.first(undecidedAttemptFor(item));

export const findUncollected = (db, item) =>
  db.first(sql`
    select ${paymentColumns} from payments
    where ${isFor(item)} and part = ${item.part} and state = 'uncollected'`);

/** The payments of a request that have come due, collected or not. The job's own is first. */
export const buildChargedQuery = (requestId) => sql`
    select ${paymentJson} from payments
    where request_id = ${requestId} and ${isStateIn(sql`state`, "charged")}
    order by extra_id is not null, position`;

export const findCharged = (db, requestId) => queryPayments(db, buildChargedQuery(requestId));

export const findPaymentsToCheck = (db, now, page) =>
  selectBatch(db, sql`select ${paymentColumns} from payments where check_at <= ${now}`, page);

/** All that decides whether a payer can try to pay for an item, in one round trip. */
export const selectPayerStanding = (db, payerId, item, methodId) =>
  db.first(sql`
    select ${buildChosenMethod(payerId, methodId)} as card,
      (select to_json(attempt) from (${undecidedAttemptFor(item)}) attempt) as earlier,
      (select request_id from payments where payer_id = ${payerId} and state = 'uncollected'
        limit 1) as unpaid_request_id`);

/** Also increments the request's version. */
export const insertPayment = (db, payment, card) =>
  queryPayment(
    db,
    sql`
    with request as (${buildVersionUpdate(payment.request_id)})
    insert into payments (request_id, payer_id, kind, quote_id, extra_id, held_cents,
      amount_cents, platform_fee_cents, currency, method_ref, card_brand, card_last4, state,
      check_at, created_at, updated_at, part, renews_id)
    values (${payment.request_id}, ${payment.payer_id}, ${payment.kind}, ${payment.quote_id},
      ${payment.extra_id}, ${payment.amount_cents}, ${payment.amount_cents},
      ${platformFee(payment.amount_cents)}, ${CURRENCY}, ${card.method_ref}, ${card.brand},
      ${card.last4}, ${payment.state}, ${payment.check_at}, ${payment.updated_at},
      ${payment.updated_at}, ${payment.part}, ${payment.renews_id})
    returning ${paymentJson}`,
  );

const updateWhere = (condition, fromStates, changes) => sql`
  update payments
  set state = ${changes.state}, updated_at = ${changes.updated_at}, check_at = ${changes.check_at},
    captured_at = coalesce(${changes.captured_at}, captured_at),
    hold_expires_at = coalesce(${changes.hold_expires_at}, hold_expires_at),
    recheck_at = coalesce(${changes.recheck_at}, recheck_at),
    processor_txn_id = coalesce(${changes.processor_txn_id}, processor_txn_id),
    decline_code = coalesce(${changes.decline_code}, decline_code),
    action_url = coalesce(${changes.action_url}, action_url)
  where ${condition} and state = any (${fromStates})
  returning ${paymentJson}`;

export const updatePayment = (db, id, fromStates, changes) =>
  queryPayment(db, updateWhere(sql`id = ${id}`, fromStates, changes));

export const updatePaymentsOf = (db, requestId, fromStates, changes) =>
  queryPayments(
    db,
    updateWhere(sql`request_id = ${requestId} and state <> ${changes.state}`, fromStates, changes),
  );

export const updateCheckTime = (db, payment, checkAt) =>
  db.run(sql`
    update payments set check_at = ${checkAt}
    where id = ${payment.id} and state = ${payment.state} and check_at is not null`);

/** Turns the hold behind a request's quote into the payment of its callout fee. */
export const lowerToCalloutFee = (db, requestId, feeCents) =>
  db.first(sql`
    update payments
    set kind = 'callout_fee', amount_cents = ${feeCents}, platform_fee_cents = ${platformFee(feeCents)}
    where request_id = ${requestId} and kind = 'job' and state = 'authorized'
    returning ${paymentColumns}`);

export const clearCardsFromPayments = (db, payerId) =>
  db.run(sql`
    update payments set card_brand = null, card_last4 = null, action_url = null
    where payer_id = ${payerId}`);
