import { chatState } from "@fourways/domain/chat";
import { asOf, RUNNING_STATUSES } from "@fourways/domain/lifecycle";
import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { after, DAY, SECOND } from "@fourways/domain/time";

import { selectRequest } from "#src/features/requests/request-sql";
import { notInThisState, getPartyIds } from "#src/features/requests/request-state";
import { conflict, invalid, notFound, tooMany, wrongRole } from "#src/platform/errors";

import { countPhotos } from "./photo-sql.js";
import { countStagedPhotos, deleteStagedExcept } from "./staging-sql.js";

export const STAGED_FOR = DAY;
const STAGED_FOR_EACH_ACCOUNT = 36;
const CHAT_IMAGES_FOR_EACH_PARTY = 50;

const KINDS = {
  request: {
    role: "trucker",
    isOpen: ({ status }) => ["open", ...RUNNING_STATUSES].includes(status),
    limit: () => MAX_REQUEST_PHOTOS,
    whenFull: `A request takes ${MAX_REQUEST_PHOTOS} photos at most.`,
  },
  completion: {
    role: "provider",
    isOpen: ({ status }) => [...RUNNING_STATUSES, "completed", "paid"].includes(status),
    limit: () => 1,
    whenFull: "This job already has its final photo.",
  },
  chat: {
    isOpen: (request, now) => chatState(request, now) === "open",
    limit: (config) => CHAT_IMAGES_FOR_EACH_PARTY * config.rateLimitFactor,
    whenFull: "This chat has no room for more photos.",
  },
};

/** Refuses a photo that `user` may not add now. Resolves to whether it is to be `staged`. */
export async function admitPhoto(tx, user, photo, draftPhotoIds) {
  const rules = KINDS[photo.kind];
  const row = await selectRequest(tx.db, photo.request_id);
  const staged = !row;

  if (staged) {
    if (photo.kind !== "request" || user.role !== rules.role) throw notFound("request");
    if (draftPhotoIds) await deleteStagedExcept(tx.db, photo, draftPhotoIds);
    await assertRoomToStage(tx, user);
  } else {
    const request = asOf(row, photo.created_at);
    if (!getPartyIds(request).includes(user.id)) throw notFound("request");
    if (rules.role && user.role !== rules.role)
      throw wrongRole(`Only the ${rules.role} can add this photo.`);
    // A slow upload must not land on a request that was since sent without it.
    if (draftPhotoIds) throw conflict("already_saved", "That request was already sent.");
    if (!rules.isOpen(request, photo.created_at)) throw notInThisState(request);
  }

  const { count } = await countPhotos(tx.db, { ...photo, staged });
  if (count >= rules.limit(tx.config)) throw invalid({ photo: rules.whenFull });
  return { staged };
}

async function assertRoomToStage({ db, clock, config }, user) {
  const { count, oldest } = await countStagedPhotos(db, user.id);
  if (count < STAGED_FOR_EACH_ACCOUNT * config.rateLimitFactor) return;
  throw tooMany(
    (after(oldest, STAGED_FOR) - clock.now()) / SECOND,
    "You have added too many photos today to requests that were never sent.",
  );
}
