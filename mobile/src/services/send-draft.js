import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { milesBetween } from "@fourways/domain/geo";
import { SECOND } from "@fourways/domain/time";

import { amendSubmission, refuseDraft, requestBodyOf } from "#src/state/draft-submission";
import { markDraftPhotos, photosThatAre, useRequestDraft } from "#src/state/request-draft";

import { keepTrying } from "./keep-trying.js";
import { uploadPhoto } from "./upload-photo.js";

const DROPS_ALLOWED = 2;
const FIX_PATIENCE = 5 * SECOND;

/**
 * Carries the draft to the server, one task at a time, and calls `onSaved(request, { isEarlier })`.
 * The saved state alone decides the task, so a restart goes on where the last run left off, and a
 * change that makes a task needless aborts it. Returns a function that stops.
 */
export function startSending(ports, onSaved) {
  let current;

  function follow(state) {
    const task = taskFor(state);
    if (task?.name === current?.name) return;
    current?.stopping.abort();
    current = task && { name: task.name, stopping: new AbortController() };
    task?.run({ ...ports, onSaved, signal: current.stopping.signal }, task.photo);
  }

  const stopFollowing = useRequestDraft.subscribe(follow);
  follow(useRequestDraft.getState());
  return () => {
    stopFollowing();
    current?.stopping.abort();
  };
}

function taskFor({ draft, submission, mayHaveArrived }) {
  if (!draft) return null;
  const [photo] = photosThatAre("waiting", draft);
  if (photo) return { name: photo.id, run: upload, photo };

  const isReady = submission && !submission.movedTo && photosThatAre("failed", draft).length === 0;
  if (isReady) return { name: "post", run: post };
  return mayHaveArrived ? { name: "look", run: lookForEarlierTry } : null;
}

function upload({ signal, ...ports }, photo) {
  let drops = 0;
  keepTrying(signal, async () => {
    const { draft } = useRequestDraft.getState();
    const draft_photo_ids = requestBodyOf(draft).photo_ids.join();
    try {
      await uploadPhoto(ports, draft.id, photo, { draft_photo_ids, signal });
      markDraftPhotos([photo], "uploaded");
    } catch (error) {
      if (signal.aborted) return;
      // Losing the signal is not the photo's failure: it goes on waiting.
      if (error.status === 0 && !(await ports.api.checkConnection())) return;
      if (error.code === "offline" && drops++ < DROPS_ALLOWED) return;

      markDraftPhotos([photo], "failed", error.status === 0 ? undefined : error.message);
      if (error.code === "already_saved") useRequestDraft.setState({ mayHaveArrived: true });
    }
  });
}

const post = ({ api, location, onSaved, signal }) =>
  keepTrying(signal, async () => {
    if (useRequestDraft.getState().mayHaveArrived) amendSubmission({ isDelayed: true });
    const { from, isDelayed } = useRequestDraft.getState().submission;

    const fix = isDelayed && from && (await freshFix(location));
    if (signal.aborted) return;
    if (fix && hasMoved(from, fix)) return amendSubmission({ movedTo: fix });

    const { draft } = useRequestDraft.getState();
    useRequestDraft.setState({ mayHaveArrived: true });
    await api.post("/requests", requestBodyOf(draft), { signal }).then(
      (request) => signal.aborted || onSaved(request, { isEarlier: false }),
      (error) => signal.aborted || takeFailure(error, draft, isDelayed),
    );
  });

function takeFailure(error, draft, isDelayed) {
  const isPassing = error.status >= 500;
  // Nobody may be watching a delayed draft, so it outlasts the server's troubles too.
  if (error.status === 0 || (isPassing && isDelayed)) return amendSubmission({ isDelayed: true });
  if (error.code === "already_saved" || isPassing) return refuseDraft(error);

  useRequestDraft.setState({ mayHaveArrived: false });
  if (error.fields?.photo_ids) markDraftPhotos(draft.photos, "waiting");
  else refuseDraft(error);
}

const lookForEarlierTry = ({ api, onSaved, signal }) =>
  keepTrying(signal, () =>
    api.get(`/requests/${useRequestDraft.getState().draft.id}`, null, { signal }).then(
      (request) => signal.aborted || onSaved(request, { isEarlier: true }),
      (error) => error.status === 404 && useRequestDraft.setState({ mayHaveArrived: false }),
    ),
  );

/** Null when there is no fix to be had soon, since help must not wait for one. */
const freshFix = (location) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_PATIENCE, null);
    location
      .currentPosition({ mayPrompt: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });

function hasMoved(from, to) {
  const doubt = ((from.accuracy ?? 0) + (to.accuracy ?? 0)) / METERS_IN_A_MILE;
  return milesBetween(from, to) - doubt > 1;
}
