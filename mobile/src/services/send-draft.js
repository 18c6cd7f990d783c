import { HOUR, MINUTE, SECOND } from "@fourways/domain/time";

import { amendSubmission, refuseDraft, requestBodyOf } from "#src/state/draft-submission";
import { markDraftPhotos, photosThatAre, useRequestDraft } from "#src/state/request-draft";

import { createGeocodeTask } from "./geocode-draft.js";
import { hasMoved } from "./pin.js";
import { startTasks } from "./task-runner.js";
import { uploadPhoto } from "./upload-photo.js";

const SILENT_RETRY_COUNT = 2;
const FIX_TIMEOUT = 5 * SECOND;
const RECENT_FIX = { maxAge: MINUTE, timeout: SECOND };
const LONG_DELAY = 2 * HOUR;

/**
 * Uploads the draft's photos, posts it once submitted, and calls `onSaved(request, { isEarlier })`.
 * Returns a function that stops.
 */
export const startDraftSender = (ports, onSaved) =>
  startTasks(useRequestDraft, (state) => getDraftTasks({ ...ports, onSaved }, state));

function getDraftTasks(context, { draft, submission, mayHaveArrived }) {
  if (!draft) return [];
  if (submission && draft.unplacedAddress)
    return [createGeocodeTask(context, draft.unplacedAddress)];

  const failedPhotos = photosThatAre("failed", draft);
  // In the open form a failed photo waits for Retry. After Submit, nobody may be watching.
  const retriedPhotos = submission ? failedPhotos.filter((photo) => !photo.isRefused) : [];
  const [photo] = [...photosThatAre("waiting", draft), ...retriedPhotos];
  if (photo) return [createUploadTask(context, photo)];

  if (submission && !submission.movedTo && failedPhotos.length === 0)
    return [createPostTask(context)];
  return mayHaveArrived ? [createLookupTask(context, draft.id)] : [];
}

function createUploadTask(ports, photo) {
  return {
    // With the status in the id, Retry starts a new attempt at once.
    id: `${photo.id}/${photo.status}`,
    run(signal) {
      const { id, photo_ids } = requestBodyOf(useRequestDraft.getState().draft);
      return uploadPhoto(ports, id, photo, { draft_photo_ids: photo_ids.join(), signal });
    },
    onSuccess: () => markDraftPhotos([photo], "uploaded"),
    async onTransientError({ status, code, message }, attemptCount) {
      // Losing the signal is not the photo's failure: it goes on waiting.
      if (status === 0 && !(await ports.api.checkConnection())) return;
      if (code === "offline" && attemptCount <= SILENT_RETRY_COUNT) return;
      markDraftPhotos([photo], "failed", { problem: status === 0 ? undefined : message });
    },
    onRefusal({ code, message }) {
      markDraftPhotos([photo], "failed", { problem: message, isRefused: true });
      if (code === "already_saved") useRequestDraft.setState({ mayHaveArrived: true });
    },
  };
}

function createPostTask({ api, location, onSaved }) {
  return {
    id: "post",
    async run(signal) {
      if (useRequestDraft.getState().mayHaveArrived) amendSubmission({ isDelayed: true });
      const movedTo = await detectMove(location, useRequestDraft.getState());
      return movedTo || signal.aborted ? { movedTo } : postDraft(api, signal);
    },
    onSuccess({ movedTo, request, isEarlier }) {
      if (movedTo) amendSubmission({ movedTo, isDelayed: true });
      else onSaved(request, { isEarlier });
    },
    onTransientError(error) {
      const isFormOpen = !useRequestDraft.getState().submission.isDelayed;
      if (isFormOpen && error.status !== 0) refuseDraft(error);
      else amendSubmission({ isDelayed: true });
    },
    onRefusal(error) {
      useRequestDraft.setState({ mayHaveArrived: false });
      const { photos } = useRequestDraft.getState().draft;
      if (error.fields?.photo_ids) markDraftPhotos(photos, "waiting");
      else refuseDraft(error);
    },
  };
}

async function postDraft(api, signal) {
  const body = requestBodyOf(useRequestDraft.getState().draft);
  useRequestDraft.setState({ mayHaveArrived: true });
  try {
    return { request: await api.post("/requests", body, { signal }), isEarlier: false };
  } catch (error) {
    if (!["already_saved", "already_reposted"].includes(error.code)) throw error;
    const request = await api.get(`/requests/${error.request_id ?? body.id}`, null, { signal });
    return { request, isEarlier: true };
  }
}

/** Asks whether a post that got no response arrived. */
function createLookupTask({ api, onSaved }, draftId) {
  return {
    id: "lookup",
    run: (signal) => api.get(`/requests/${draftId}`, null, { signal }),
    onSuccess: (request) => onSaved(request, { isEarlier: true }),
    onRefusal: () => useRequestDraft.setState({ mayHaveArrived: false }),
  };
}

/** Resolves to the phone's position if it has left the place that the request depends on. */
async function detectMove(location, { draft, submission }) {
  // After a long delay, even an emergency at a typed place may be over.
  const isOverdue = draft.urgency === "emergency" && Date.now() - draft.editedAt > LONG_DELAY;
  const origin = submission.from ?? (isOverdue ? draft.place : null);
  if (!origin) return null;

  const isRecent = Date.now() - origin.fixedAt < RECENT_FIX.maxAge;
  const fix = await getFreshFix(location, isRecent ? RECENT_FIX.timeout : FIX_TIMEOUT);
  return fix && hasMoved(origin, fix) ? fix : null;
}

/** Resolves to null if there is no fix within `timeout`, since help must not wait for one. */
const getFreshFix = (location, timeout) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, timeout, null);
    location
      .currentPosition({ mayPrompt: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
