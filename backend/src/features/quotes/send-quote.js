import { randomUUID } from "node:crypto";

import { describeArrival } from "@fourways/domain/arrival-text";
import { formatJobTime } from "@fourways/domain/job-time";
import { MAX_QUOTES_EACH } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";

import { alertText } from "#src/features/notifications/alert-text";
import { prepareNotification } from "#src/features/notifications/notify-users";
import { publishNotifications } from "#src/features/notifications/push-notification";
import { lockBidder } from "#src/features/requests/lead-access";
import { lockRequest } from "#src/features/requests/request-access";
import { recordEvent } from "#src/features/requests/request-state";
import { assertNotSuspended } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { countQuotes, findExistingQuote, insertQuote } from "./quote-sql.js";
import { publishQuote } from "./quote-state.js";
import { resolveTerms } from "./quote-terms.js";

export const sendQuote = (context, actor, requestId, { id = randomUUID(), ...offer }) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    return insertOnce(actor, {
      name: "quote",
      // A retry can come from a screen that has since fetched a later version.
      body: { requestId, ...offer, request_version: undefined },
      findExisting: () => findExistingQuote(tx.db, id),
      insert: (body_hash) => createQuote(tx, actor, request, { ...offer, id, body_hash }),
    });
  });

async function createQuote(tx, actor, request, offer) {
  assertNotSuspended(actor);
  const profile = await lockBidder(tx, actor, request);
  const quote = await insertWithinLimits(tx, {
    ...offer,
    ...(await resolveTerms(tx, offer, request, profile)),
    request_id: request.id,
    service_type: request.service_type,
    provider_id: actor.id,
    created_at: tx.clock.now(),
  });

  const { id: quote_id, price_cents, eta_minutes } = quote;
  const formatTime = (time) => formatJobTime(time, request.time_zone);
  const arrival = describeArrival(request, quote, tx.clock.now(), formatTime);
  const notification = prepareNotification(tx, request, request.trucker_id, {
    type: "quote_received",
    quoteId: quote.id,
    title: `${quote.provider.business_name} sent a quote`,
    body: `${formatMoney(price_cents)}, arrives ${arrival}`,
    alert: alertText`You have a quote: ${{ cents: price_cents }}.`,
    alertStatuses: ["open"],
    alertKey: "quote",
    isFirstOnly: true,
  });
  const details = { quote_id, price_cents, eta_minutes };
  await recordEvent(tx, actor, request, "send_quote", details, notification.ctes);
  publishQuote(tx, request, quote);
  publishNotifications(tx, notification);
  return quote;
}

async function insertWithinLimits({ db, config }, row) {
  const maxCount = Math.ceil(MAX_QUOTES_EACH * config.rateLimitFactor);
  const quote = await insertQuote(db, row, maxCount);
  if (quote) return quote;

  if ((await countQuotes(db, row)).count >= maxCount) {
    throw conflict("too_many_quotes", `You can send ${maxCount} quotes on a request, and no more.`);
  }
  throw conflict("already_quoted", "You already have a quote here. Withdraw it to send another.");
}
