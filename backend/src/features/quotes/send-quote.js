import { randomUUID } from "node:crypto";

import { MAX_QUOTES_EACH } from "@fourways/domain/limits";
import { calloutWithin, formatMoney, lineAmount } from "@fourways/domain/money";
import { formatMinutes } from "@fourways/domain/time";

import { notify } from "#src/features/notifications/notify";
import { lockMatchingProvider } from "#src/features/requests/matching-sql";
import { lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { upsertQuoteDefaults } from "./defaults-sql.js";
import { countQuotes, findQuote, findQuoteOrigin, insertQuote } from "./quote-sql.js";
import { announceQuote } from "./quote-state.js";

export function sendQuote(context, provider, requestId, { id = randomUUID(), ...offer }) {
  const body_hash = hashBody({ requestId, ...offer });
  const most = Math.ceil(MAX_QUOTES_EACH * context.config.rateLimitFactor);

  return transact(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    const profile = await lockMatchingProvider(tx.db, provider.id, request);
    const isLead = profile && request.status === "open";
    const draft = isLead && {
      ...offer,
      id,
      body_hash,
      request_id: request.id,
      provider_id: provider.id,
      callout_fee_cents: calloutWithin(offer.price_cents, profile.callout_fee_cents),
      line_items: offer.line_items.map((line) => ({ ...line, amount_cents: lineAmount(line) })),
      created_at: tx.clock.now(),
    };
    const quote = draft && (await insertQuote(tx.db, draft, most));
    if (quote) {
      await upsertQuoteDefaults(tx.db, request.service_type, quote, presetRatesOf(quote));
      await notifyTrucker(tx, request, quote);
      return quote;
    }

    // A retry gets its first result, whatever has become of the request since.
    const earlier = await findQuoteOrigin(tx.db, id);
    if (earlier) {
      assertReplay("quote", earlier, provider, body_hash);
      return findQuote(tx.db, id);
    }
    if (!profile) throw notFound("request");
    if (!isLead) throw conflict("wrong_status", "This job is no longer available.");
    if ((await countQuotes(tx.db, draft)).count >= most) {
      throw conflict("too_many_quotes", `You can send ${most} quotes on a request, and no more.`);
    }
    throw conflict("already_quoted", "You already have a quote here. Withdraw it to send another.");
  });
}

const presetRatesOf = ({ line_items }) =>
  Object.fromEntries(
    line_items.filter((line) => line.preset).map((line) => [line.preset, line.rate_cents]),
  );

async function notifyTrucker(tx, request, quote) {
  announceQuote(tx, request.trucker_id, quote);
  await notify(tx, {
    to: [request.trucker_id],
    type: "quote_received",
    requestId: request.id,
    quoteId: quote.id,
    title: `${quote.provider.business_name} sent a quote`,
    body: `${formatMoney(quote.price_cents)}, arrives in ${formatMinutes(quote.eta_minutes)}`,
    urgent: "first",
  });
}
