import { isDeepStrictEqual } from "node:util";

import { LOCATION_FACT } from "@fourways/domain/inquiries";
import { MAX_RELOCATIONS, MAX_REQUEST_EDITS } from "@fourways/domain/limits";
import { isRelocation, mergeAnswers } from "@fourways/domain/request-edit";
import { listUnansweredQuestions } from "@fourways/domain/service-types/answers";

import { closeQuestionInquiries } from "#src/features/inquiries/inquiry-sql";
import { appendLaterFacts } from "#src/features/inquiries/later-facts-sql";
import { notifyOfFacts, publishDetails } from "#src/features/inquiries/publish-details";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { publishLead } from "#src/features/notifications/publish-lead";
import { addressOf } from "#src/features/places/address-of";
import {
  createQuotesAtStakeError,
  withdrawPendingQuote,
} from "#src/features/quotes/withdraw-quote";
import { selectRequestDetails, updateRequestDetails } from "#src/features/requests/details-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { createStatusError, recordEvent } from "#src/features/requests/request-state";
import { findTimeZone } from "#src/features/requests/time-zone";
import { findServiceType } from "#src/features/service-types/service-type-sql";
import { transact } from "#src/platform/context";
import { conflict, invalid } from "#src/platform/errors";

import { addPhotos } from "./add-photos.js";
import { countEdits, recordQuotedPositions, updateNotifiedCount } from "./edit-sql.js";

export const editRequest = (context, actor, requestId, { photo_ids, ...changes }) =>
  transact(context, async (tx) => {
    const request = await lockOpenRequest(tx, actor, requestId);
    const edit = await planEdit(tx, request, changes);
    await applyEdit(tx, actor, request, edit, { keepsQuotes: changes.keep_quotes });
    if (photo_ids) await addPhotos(tx, request, photo_ids);
  });

/** The request with its answers and facts, if `actor` can still edit it. */
export async function lockOpenRequest(tx, actor, requestId) {
  const request = await lockRequestAs(tx, actor, requestId, "edit");
  if (request.status !== "open") throw createStatusError(request);
  return Object.assign(request, await selectRequestDetails(tx.db, request.id));
}

/** Validates an edit, and works out what it changes. It writes nothing. */
export async function planEdit(tx, request, changes) {
  const position = { lat: changes.lat ?? request.lat, lng: changes.lng ?? request.lng };
  const isMoved = position.lat !== request.lat || position.lng !== request.lng;
  const address = changes.address ?? (isMoved ? await addressOf(tx, position) : request.address);
  const location_approximate =
    changes.location_approximate ?? (!isMoved && request.location_approximate);

  const type = await findServiceType(tx.db, request.service_type);
  const { problems, fields, added, changed } = mergeAnswers(
    type,
    request,
    changes.answers ?? {},
    position,
  );
  if (Object.keys(problems).length > 0) throw invalid(problems);

  const hasNewLocation =
    isMoved || address !== request.address || location_approximate !== request.location_approximate;
  return {
    fields: {
      ...fields,
      ...position,
      address,
      location_approximate,
      time_zone: findTimeZone(position),
    },
    facts: [...added, ...changed, ...(hasNewLocation ? [LOCATION_FACT] : [])],
    unansweredKeys: listUnansweredQuestions(type, fields.answers).map(({ key }) => key),
    hasChangedAnswer: changed.length > 0,
    isMoved,
  };
}

/** Saves a planned `edit`, withdraws the quotes that it outdates, and notifies the providers. */
export async function applyEdit(tx, actor, request, edit, { keepsQuotes } = {}) {
  const { fields, facts, unansweredKeys } = edit;
  if (facts.length === 0 && isDeepStrictEqual(fields.facts, request.facts)) return;

  const eventType = isRelocation(request, fields) ? "relocate" : "edit";
  await assertBelowEditLimits(tx, request, eventType);
  await recordEvent(tx, actor, request, eventType, { keys: facts.map(({ key }) => key) });
  const quotes = await recordQuotedPositions(tx.db, request);
  // The providers around the old position have to drop the lead.
  if (edit.isMoved) await publishDetails(tx, request);

  Object.assign(request, fields);
  await updateRequestDetails(tx.db, request, { affectsPrice: facts.length > 0 });
  const answeredKeys = Object.keys(request.answers);
  const askerIds = await closeQuestionInquiries(tx.db, request.id, {
    answeredKeys,
    unansweredKeys,
  });
  const providerIds = await publishDetails(tx, request);

  const outdatedQuotes = quotes.filter(
    ({ quoted_position, provider_id }) =>
      edit.hasChangedAnswer ||
      isRelocation(quoted_position, request) ||
      !providerIds.includes(provider_id),
  );
  if (keepsQuotes && outdatedQuotes.length > 0)
    throw createQuotesAtStakeError(outdatedQuotes.length);
  await withdrawOutdatedQuotes(tx, actor, request, outdatedQuotes, facts);

  await notifyOfFacts(tx, request, facts, askerIds);

  if (edit.isMoved || edit.hasChangedAnswer) {
    await updateNotifiedCount(tx.db, request.id, providerIds.length);
    await publishLead(tx, request, providerIds);
  }
}

async function assertBelowEditLimits({ db, config }, request, eventType) {
  const { edit_count, relocation_count } = await countEdits(db, request.id);
  const isAtLimit =
    edit_count >= MAX_REQUEST_EDITS * config.rateLimitFactor ||
    (eventType === "relocate" && relocation_count >= MAX_RELOCATIONS * config.rateLimitFactor);
  if (isAtLimit) {
    throw conflict(
      "too_many_edits",
      "This request has changed too often. Cancel it and post again.",
    );
  }
}

async function withdrawOutdatedQuotes(tx, actor, request, quotes, facts) {
  if (quotes.length === 0) return;
  // A withdrawn quote keeps these, to tell its provider what changed.
  await appendLaterFacts(tx.db, request.id, facts);
  for (const { id } of quotes) await withdrawPendingQuote(tx, actor, request, id);

  const providerIds = quotes.map((quote) => quote.provider_id);
  await notifyUsers(tx, request, providerIds, {
    title: "The driver changed the request",
    body: `${request.service_label} · Your quote was withdrawn.`,
  });
}
