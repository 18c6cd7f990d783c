import { randomUUID } from "node:crypto";

import { expiryOf } from "@fourways/domain/lifecycle";
import {
  MAX_DAILY_ALERTED_EMERGENCIES,
  MAX_DAILY_REQUESTS,
  MAX_OPEN_REQUESTS,
} from "@fourways/domain/limits";
import { scheduleProblem } from "@fourways/domain/schemas/requests";
import { after, DAY, formatMinutes, MINUTE, SECOND } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { publishLead } from "#src/features/notifications/publish-lead";
import { attachPhotos } from "#src/features/photos/attach-photos";
import { addressOf } from "#src/features/places/address-of";
import { insertRequest } from "#src/features/requests/request-sql";
import { findTimeZone } from "#src/features/requests/time-zone";
import { resolveService } from "#src/features/service-types/resolve-service";
import { assertNotSuspended } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { invalid, tooMany, unauthenticated } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { selectPostingState } from "./posting-sql.js";
import { assertRepostable } from "./repost.js";

/** Opens a request and notifies the providers who match it. Resolves to its id. */
export async function postRequest(context, actor, { id = randomUUID(), ...form }) {
  await transact(context, async (tx) => {
    if (!(await lockUser(tx.db, actor.id))) throw unauthenticated();
    const state = await selectPostingState(tx.db, actor.id, id, form, tx.clock.now());
    await insertOnce(actor, {
      name: "request",
      body: form,
      findExisting: () => (state.owner_id ? state : null),
      insert(body_hash) {
        assertNotSuspended(actor);
        assertBelowDailyLimit(tx, state);
        assertBelowOpenRequestLimit(tx, state);
        return createRequest(tx, actor, { ...form, id, body_hash }, state);
      },
    });
  });
  return id;
}

async function createRequest(tx, actor, form, state) {
  if (form.repost_of) await assertRepostable(tx, actor, form.repost_of);
  const request = {
    ...(await completeForm(tx, form, state.type)),
    trucker_id: actor.id,
    providers_notified: state.provider_ids.length,
  };
  const event = { type: "post", status: request.status, actor, created_at: request.created_at };
  const inserted = await insertRequest(tx.db, request, event);
  if (!inserted) return null;

  await attachPhotos(tx, request, form.photo_ids);
  tx.events.publish([actor.id], { type: "posted", request_id: request.id });
  const hasAlerts =
    request.urgency === "emergency" &&
    state.daily_emergency_count < MAX_DAILY_ALERTED_EMERGENCIES * tx.config.rateLimitFactor;
  await publishLead(tx, { ...request, ...inserted }, state.provider_ids, { hasAlerts });
  return request;
}

function assertBelowDailyLimit({ clock, config }, { daily_count, first_posted_at }) {
  if (daily_count < MAX_DAILY_REQUESTS * config.rateLimitFactor) return;
  const delay = after(first_posted_at, DAY) - clock.now();
  throw tooMany(
    delay / SECOND,
    `You've posted ${daily_count} requests in a day. You can post again in ${formatMinutes(Math.ceil(delay / MINUTE))}.`,
  );
}

function assertBelowOpenRequestLimit({ clock, config }, { open_count, first_expiry }) {
  if (open_count < MAX_OPEN_REQUESTS * config.rateLimitFactor) return;
  throw tooMany(
    (first_expiry - clock.now()) / SECOND,
    `You have ${open_count} open requests. Cancel one to post another.`,
  );
}

async function completeForm(tx, form, type) {
  const now = tx.clock.now();
  const scheduled_for = form.urgency === "scheduled" ? form.scheduled_for : null;
  const problem = scheduleProblem(scheduled_for, now);
  if (problem) throw invalid({ scheduled_for: problem });

  return {
    ...form,
    ...resolveService(type, form),
    address: form.address ?? (await addressOf(tx, form)),
    scheduled_for: scheduled_for && new Date(scheduled_for),
    time_zone: findTimeZone(form),
    status: "open",
    created_at: now,
    expires_at: expiryOf(form.urgency, now),
  };
}
