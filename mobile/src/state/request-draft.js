import { omitRoadAnswers } from "@fourways/domain/service-types/common-questions";
import { HOUR } from "@fourways/domain/time";
import { randomUUID } from "expo-crypto";
import * as z from "zod";

import { createAccountStore } from "./account-store.js";

export const STEP = { service: 1, location: 2, details: 3, review: 4 };

const PLACE_TRUSTED_FOR = HOUR;
const NO_DRAFT = { draft: null, errors: {}, submission: null, mayHaveArrived: false };

const point = z.looseObject({ lat: z.number(), lng: z.number() });

/**
 * The request that a trucker is writing, and how far it is on its way:
 *
 *   errors           the fields that were last refused; `form` holds any other refusal
 *   submission       set by Submit: `from` (where the phone must still be, if anywhere), `isDelayed`
 *                    once it has had to wait, and `movedTo` while the trucker is asked which place to send
 *   mayHaveArrived   a try at posting it got no verdict
 */
export const useRequestDraft = createAccountStore({
  name: "request-draft",
  version: 1,
  schema: z.looseObject({
    draft: z
      .looseObject({
        id: z.string(),
        step: z.enum(STEP),
        place: point.nullable(),
        answers: z.looseObject({}),
        description: z.string(),
        photos: z.array(z.looseObject({ status: z.enum(["waiting", "uploaded", "failed"]) })),
      })
      .nullable(),
    errors: z.record(z.string(), z.string()),
  }),
  initial: NO_DRAFT,
});

export function startDraft(fields) {
  const draft = {
    id: randomUUID(),
    step: STEP.service,
    service_type: null,
    place: null,
    answers: {},
    description: "",
    isDescriptionEdited: false,
    urgency: "emergency",
    scheduled_for: null,
    photos: [],
    editedAt: Date.now(),
    ...fields,
  };
  useRequestDraft.setState({ ...NO_DRAFT, draft });
}

/** Resumes the draft or starts one. A stale draft loses its location, since the truck may have moved. */
export function resumeDraft() {
  const { draft } = useRequestDraft.getState();
  if (!draft) return startDraft();
  if (Date.now() - draft.editedAt < PLACE_TRUSTED_FOR) return;
  if (!hasEntries(draft)) return startDraft();

  const isPlannedStop = draft.urgency === "scheduled" && draft.place?.source !== "gps";
  updateDraft({
    step: Math.min(draft.step, STEP.location),
    ...(!isPlannedStop && {
      place: null,
      unplacedAddress: null,
      answers: omitRoadAnswers(draft.answers),
    }),
  });
}

/** The draft's pin, or else the words that were typed with no signal and no GPS, or else null. */
export const getDraftPlace = ({ place, unplacedAddress }) =>
  place ?? (unplacedAddress ? { address: unplacedAddress } : null);

/** The part of a draft that a field of the API comes from. */
export const draftKeyOf = (field) =>
  ["lat", "lng", "address"].includes(field) ? "place" : field.split(".")[0];

/** `change` is a patch, or a function from the draft to one. */
export function updateDraft(change) {
  const { draft, errors } = useRequestDraft.getState();
  if (!draft) return;
  const patch = typeof change === "function" ? change(draft) : change;
  const standing = Object.entries(errors).filter(([field]) => !(draftKeyOf(field) in patch));
  useRequestDraft.setState({
    draft: { ...draft, editedAt: Date.now(), ...patch },
    errors: Object.fromEntries(standing),
  });
}

/** Whether losing the draft would lose anything that the trucker entered. */
export const hasEntries = (draft) =>
  Boolean(draft?.description || draft?.photos.length || draft?.step > STEP.location);

export const photosThatAre = (status, draft) =>
  draft.photos.filter((photo) => photo.status === status);

export const addDraftPhoto = (photo) =>
  updateDraft(({ photos }) => ({ photos: [...photos, { ...photo, status: "waiting" }] }));

/** An upload's progress is no edit, so it does not make an old draft look recent. */
export const markDraftPhotos = (marked, status, { problem, isRefused } = {}) =>
  updateDraft(({ photos, editedAt }) => ({
    photos: photos.map((photo) =>
      isAmong(marked, photo) ? { ...photo, status, problem, isRefused } : photo,
    ),
    editedAt,
  }));

export function removeDraftPhotos(camera, removed) {
  updateDraft(({ photos }) => ({ photos: photos.filter((photo) => !isAmong(removed, photo)) }));
  discardFiles(camera, removed);
}

export function clearDraft(camera) {
  const { draft } = useRequestDraft.getState();
  useRequestDraft.setState(NO_DRAFT);
  discardFiles(camera, draft?.photos ?? []);
}

const isAmong = (photos, { id }) => photos.some((photo) => photo.id === id);

function discardFiles(camera, photos) {
  for (const { file } of photos) if (file) camera.discard(file);
}
