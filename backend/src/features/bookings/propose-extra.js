import { randomUUID } from "node:crypto";

import { formatMoney } from "@fourways/domain/money";
import { MAX_EXTRAS } from "@fourways/domain/schemas/bookings";

import { lockOwnRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { announceChange, tell } from "./announce.js";
import { countExtras, findExtra, findExtraOrigin, insertExtra } from "./extra-sql.js";

export function proposeExtra(context, provider, requestId, { id = randomUUID(), ...work }) {
  const body_hash = hashBody({ requestId, ...work });

  return transact(context, async (tx) => {
    const request = await lockOwnRequest(tx, provider, requestId);
    const earlier = await findExtraOrigin(tx.db, id);
    if (earlier) {
      assertReplay("extra", earlier, provider, body_hash);
      return findExtra(tx.db, id);
    }

    await assertRoomForExtra(tx, request);
    const extra = await insertExtra(tx.db, {
      ...work,
      id,
      body_hash,
      request_id: request.id,
      created_at: tx.clock.now(),
    });
    if (!extra) throw notFound("extra");

    announceChange(tx, request);
    await tell(tx, request, [request.trucker_id], {
      title: `Approve ${formatMoney(extra.amount_cents)} of extra work?`,
      body: extra.description,
      urgent: true,
    });
    return extra;
  });
}

async function assertRoomForExtra({ db }, request) {
  if (request.status !== "on_site") {
    throw conflict("wrong_status", "Extra work can be proposed only while you are on site.");
  }
  if ((await countExtras(db, request.id)) >= MAX_EXTRAS) {
    throw conflict("too_many_extras", `A job can have ${MAX_EXTRAS} extras at most.`);
  }
}
