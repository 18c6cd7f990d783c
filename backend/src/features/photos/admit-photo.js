import { chatState } from "@fourways/domain/chat";
import { asOf, RUNNING_STATUSES } from "@fourways/domain/lifecycle";
import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { after, DAY, SECOND } from "@fourways/domain/time";

import { assertPermission } from "#src/features/requests/request-access";
import { selectRequestForUpdate } from "#src/features/requests/request-sql";
import { createStatusError } from "#src/features/requests/request-state";
import { conflict, invalid, notFound, tooMany } from "#src/platform/errors";

import { countPhotos } from "./photo-sql.js";
import { countStagedPhotos, deleteStagedExcept } from "./staging-sql.js";

export const STAGED_FOR = DAY;
const STAGED_FOR_EACH_ACCOUNT = 36;
const CHAT_IMAGES_FOR_EACH_PARTY = 50;

const KINDS = {
  request: {
    permission: "edit",
    isOpen: ({ status }) => ["open", ...RUNNING_STATUSES].includes(status),
    limit: () => MAX_REQUEST_PHOTOS,
    whenFull: `A request takes ${MAX_REQUEST_PHOTOS} photos at most.`,
  },
  completion: {
    permission: "work",
    isOpen: ({ status }) => [...RUNNING_STATUSES, "completed", "paid"].includes(status),
    limit: () => 1,
    whenFull: "This job already has its final photo.",
  },
  chat: {
    permission: "chat",
    isOpen: (request, now) => chatState(request, now) === "open",
    limit: (config) => CHAT_IMAGES_FOR_EACH_PARTY * config.rateLimitFactor,
    whenFull: "This chat has no room for more photos.",
  },
};

/**
 * Throws unless `actor` may add `photo` now. Resolves to its locked request, or to nothing if the
 * photo is to be staged.
 */
export async function admitPhoto(tx, actor, photo, draftPhotoIds) {
  const rules = KINDS[photo.kind];
  const row = await selectRequestForUpdate(tx.db, photo.request_id);
  const request = row && asOf(row, photo.created_at);

  if (request) {
    assertPermission(actor, request, rules.permission);
    // A slow upload must not land on a request that was since sent without it.
    if (draftPhotoIds) throw conflict("already_saved", "That request was already sent.");
    if (!rules.isOpen(request, photo.created_at)) throw createStatusError(request);
  } else {
    if (photo.kind !== "request" || actor.kind !== "trucker") throw notFound("request");
    if (draftPhotoIds) await deleteStagedExcept(tx.db, photo, draftPhotoIds);
    await assertRoomToStage(tx, actor);
  }

  const { count } = await countPhotos(tx.db, { ...photo, staged: !request });
  if (count >= rules.limit(tx.config)) throw invalid({ photo: rules.whenFull });
  return request;
}

async function assertRoomToStage({ db, clock, config }, actor) {
  const { count, oldest } = await countStagedPhotos(db, actor.id);
  if (count < STAGED_FOR_EACH_ACCOUNT * config.rateLimitFactor) return;
  throw tooMany(
    (after(oldest, STAGED_FOR) - clock.now()) / SECOND,
    "You have added too many photos today to requests that were never sent.",
  );
}
