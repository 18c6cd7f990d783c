import { randomUUID } from "node:crypto";

import { getCompanyPayerId } from "@fourways/domain/permissions";
import { MAX_EXTRAS } from "@fourways/domain/schemas/bookings";

import { countExtras, findExistingExtra, insertExtra } from "#src/features/extras/extra-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { lockRequestAs } from "#src/features/requests/request-access";
import { getCustomerIds, publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

export const proposeExtra = (context, actor, requestId, { id = randomUUID(), ...work }) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "work");
    return insertOnce(actor, {
      name: "extra",
      body: { requestId, ...work },
      findExisting: () => findExistingExtra(tx.db, id),
      insert: (body_hash) => createExtra(tx, actor, request, { ...work, id, body_hash }),
    });
  });

async function createExtra(tx, actor, request, work) {
  await assertRoomForExtra(tx, request);
  const row = { ...work, request_id: request.id, created_at: tx.clock.now() };
  const extra = await insertExtra(tx.db, row);
  if (!extra) return null;

  const details = { extra_id: extra.id, amount_cents: extra.amount_cents };
  await recordEvent(tx, actor, request, "propose_extra", details);
  publishChange(tx, request, "money");
  const cents = extra.amount_cents;
  const question = alertText`Approve ${{ cents }} of extra work?`;
  const alert = getCompanyPayerId(request)
    ? alertText`We asked your company to approve ${{ cents }} of extra work.`
    : question;
  await notifyUsers(tx, request, getCustomerIds(request), {
    title: alert.text,
    body: extra.description,
    alert,
    payerAlert: question,
    alertStatuses: ["on_site"],
    alertKey: extra.id,
  });
  return extra;
}

async function assertRoomForExtra({ db }, request) {
  if (request.status !== "on_site") {
    throw conflict("wrong_status", "Extra work can be proposed only while you are on site.");
  }
  if ((await countExtras(db, request.id)) >= MAX_EXTRAS) {
    throw conflict("too_many_extras", `A job can have ${MAX_EXTRAS} extras at most.`);
  }
}
