import { randomUUID } from "node:crypto";

import { expiryOf } from "@fourways/domain/lifecycle";
import { MAX_OPEN_REQUESTS } from "@fourways/domain/limits";
import { scheduleProblem } from "@fourways/domain/schemas/requests";
import { SECOND } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { notify } from "#src/features/notifications/notify";
import { attachPhotos } from "#src/features/photos/attach-photos";
import { addressOf } from "#src/features/places/address-of";
import { resolveService } from "#src/features/service-types/resolve-service";
import { transact } from "#src/platform/context";
import { invalid, notFound, tooMany, unauthenticated } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { findMatchingProviderIds } from "./matching-sql.js";
import { countOpenRequests, findRequestOrigin, insertRequest } from "./request-sql.js";

/** Opens a request and tells the providers who match it. Resolves to its id. */
export async function postRequest(context, trucker, { id = randomUUID(), photo_ids, ...form }) {
  const body_hash = hashBody({ ...form, photo_ids });

  await transact(context, async (tx) => {
    const user = await lockUser(tx.db, trucker.id);
    const existing = await findRequestOrigin(tx.db, id);
    const openRequests = await countOpenRequests(tx.db, trucker.id, tx.clock.now());
    const providerIds = await findMatchingProviderIds(tx.db, form);
    if (!user) throw unauthenticated();
    if (existing) return assertReplay("request", existing, trucker, body_hash);

    assertBelowOpenRequestLimit(tx, openRequests);
    const request = {
      ...(await completeForm(tx, form)),
      id,
      body_hash,
      trucker_id: trucker.id,
      providers_notified: providerIds.length,
    };
    if (!(await insertRequest(tx.db, request))) throw notFound("request");
    await attachPhotos(tx, request, photo_ids);
    await announceLead(tx, request, providerIds);
  });
  return id;
}

function assertBelowOpenRequestLimit({ clock, config }, { count, first_expiry }) {
  if (count < MAX_OPEN_REQUESTS * config.rateLimitFactor) return;
  throw tooMany(
    (first_expiry - clock.now()) / SECOND,
    `You have ${count} open requests. Cancel one to post another.`,
  );
}

async function completeForm(tx, form) {
  const now = tx.clock.now();
  const scheduled_for = form.urgency === "scheduled" ? form.scheduled_for : null;
  const problem = scheduleProblem(scheduled_for, now);
  if (problem) throw invalid({ scheduled_for: problem });

  return {
    ...form,
    ...(await resolveService(tx, form)),
    address: form.address ?? (await addressOf(tx, form)),
    scheduled_for: scheduled_for && new Date(scheduled_for),
    status: "open",
    timeline: [{ status: "open", at: now }],
    created_at: now,
    expires_at: expiryOf(form.urgency, now),
  };
}

async function announceLead(tx, request, providerIds) {
  const isEmergency = request.urgency === "emergency";
  tx.events.publish(providerIds, { type: "lead", request_id: request.id, status: request.status });
  await notify(tx, {
    to: providerIds,
    type: "new_lead",
    requestId: request.id,
    title: `${isEmergency ? "Emergency" : "New"} lead: ${request.service_label}`,
    body: request.address,
    urgent: isEmergency,
  });
}
