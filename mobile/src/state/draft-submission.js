import { newRequestSchema, scheduleProblem } from "@fourways/domain/schemas/requests";
import { fieldOf } from "@fourways/domain/service-types/answers";
import { ROAD_QUESTIONS } from "@fourways/domain/service-types/common-questions";

import { useConnection } from "./connection.js";
import { draftKeyOf, STEP, updateDraft, useRequestDraft } from "./request-draft.js";

const ROAD_FIELDS = ROAD_QUESTIONS.map(fieldOf);
const STEP_OF_KEY = {
  service_type: STEP.service,
  place: STEP.location,
  answers: STEP.details,
  description: STEP.details,
  scheduled_for: STEP.details,
};

const stepOf = (field) =>
  ROAD_FIELDS.includes(field) ? STEP.location : (STEP_OF_KEY[draftKeyOf(field)] ?? STEP.review);

export const requestBodyOf = (draft) => ({
  id: draft.id,
  service_type: draft.service_type,
  description: draft.description,
  urgency: draft.urgency,
  scheduled_for: draft.urgency === "scheduled" ? draft.scheduled_for : null,
  lat: draft.place?.lat,
  lng: draft.place?.lng,
  address: draft.place?.address,
  location_approximate: draft.place?.isApproximate || undefined,
  answers: draft.answers,
  photo_ids: draft.photos.map((photo) => photo.id),
  repost_of: draft.repost_of,
});

/** Hands the draft to the sender. It is checked here, since the server's word may be hours away. */
export function submitDraft(from) {
  const { draft } = useRequestDraft.getState();
  const body = requestBodyOf(draft);
  // The sender looks up an unplaced address.
  const schema = draft.unplacedAddress
    ? newRequestSchema.omit({ lat: true, lng: true })
    : newRequestSchema;
  const issues = schema.safeParse(body).error?.issues ?? [];
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
  const lateness = scheduleProblem(body.scheduled_for, Date.now());
  if (lateness) fields.scheduled_for = lateness;

  const [message] = Object.values(fields);
  if (message) return refuseDraft({ fields, message });
  updateDraft({ editedAt: Date.now() });
  const isDelayed = !useConnection.getState().isOnline;
  useRequestDraft.setState({ errors: {}, submission: { from, isDelayed, movedTo: null } });
}

export const amendSubmission = (patch) =>
  useRequestDraft.setState(({ submission }) => ({ submission: { ...submission, ...patch } }));

/** Answers the `movedTo` question, with a `patch` of the draft if its place changes. */
export function confirmPlace(patch = {}) {
  updateDraft(patch);
  amendSubmission({ from: patch.place ?? null, movedTo: null });
}

export const withdrawSubmission = () => useRequestDraft.setState({ submission: null });

/** Gives the draft back to its form, at the first step that has something to put right. */
export function refuseDraft({ fields = {}, message }) {
  const step = Math.min(STEP.review, ...Object.keys(fields).map(stepOf));
  useRequestDraft.setState(({ draft }) => ({
    draft: { ...draft, step },
    errors: step === STEP.review ? { form: message } : fields,
    submission: null,
  }));
}
