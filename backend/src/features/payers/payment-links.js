import { randomUUID } from "node:crypto";

import { balanceDue } from "#src/features/payments/errors";
import { consumeLinkQuota } from "#src/features/payments/link-quotas";
import { listEntryModes } from "#src/features/payments/payment-methods";
import { findUndecidedAttempt, selectPayerStanding } from "#src/features/payments/payment-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { lockRequestAs, readRequest } from "#src/features/requests/request-access";
import {
  createStatusError,
  publishChange,
  recordEvent,
} from "#src/features/requests/request-state";
import { assertNotSuspended } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { openChannels } from "#src/platform/messengers";

import { updatePaymentLink } from "./payer-sql.js";
import { getPageUrl } from "./tokens.js";

const getJobItem = (request) => ({ request_id: request.id, extra_id: null });

/** Resolves to the `{ url }` of an open request's link, which is the same until it is revoked. */
export const createPaymentLink = (context, actor, requestId) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "share_link");
    await assertCanShare(tx, actor, request);
    if (!request.payment_link_id) {
      await consumeLinkQuota(tx, "links", request.id);
      await setPaymentLink(tx, actor, request, randomUUID());
    }
    return { url: getPageUrl(tx.config, { kind: "link", id: request.payment_link_id }) };
  });

// A trucker can open their own link, so whatever stops their booking stops a link too.
async function assertCanShare({ db, config }, actor, request) {
  if (!config.publicUrl) {
    throw conflict("links_unavailable", "Payment links aren't set up. Pay with a card instead.");
  }
  if (request.status !== "open") throw createStatusError(request);
  assertNotSuspended(actor);
  const { unpaid_request_id } = await selectPayerStanding(db, actor.id, getJobItem(request));
  if (unpaid_request_id) throw balanceDue(unpaid_request_id);
}

/** Ends the link's token, those of its payers, and any hold that one of them is placing. */
export const revokePaymentLink = (context, actor, requestId) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "share_link");
    if (!request.payment_link_id) return;
    if (request.payer_id) throw conflict("wrong_status", "This job is already booked.");
    await setPaymentLink(tx, actor, request, null);

    const attempt = await findUndecidedAttempt(tx.db, getJobItem(request));
    if (attempt && attempt.payer_id !== actor.id) await transitionPayment(tx, attempt, "abandoned");
  });

async function setPaymentLink(tx, actor, request, linkId) {
  await updatePaymentLink(tx.db, request.id, linkId);
  request.payment_link_id = linkId;
  await recordEvent(tx, actor, request, linkId ? "share_link" : "revoke_link");
  publishChange(tx, request, "money");
}

/** All that a link's token shows once its request is no longer open. */
export async function showPaymentLink(context, actor) {
  const { id, number, service_label, status } = await readRequest(context, actor.request_id);
  return {
    request_id: id,
    number,
    service_label,
    status,
    has_booked: Boolean(actor.has_booked),
    contact_channels: openChannels(context),
    entry_modes: listEntryModes(context),
    support_contact: context.config.supportContact,
  };
}
