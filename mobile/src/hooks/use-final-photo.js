import { useEffect, useEffectEvent } from "react";

import { uploadPhoto } from "#src/services/upload-photo";
import { useFormDrafts, writeFormDraft } from "#src/state/form-drafts";

import { useIsOffline } from "./use-connection.js";
import { usePhotoPicker } from "./use-photo-picker.js";
import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/**
 * A job's optional final photo, for a FinalPhoto. It is uploaded as soon as it is picked, and kept
 * on the phone until that works, resuming with the signal or a restart.
 * Complete should wait while `isPending`.
 */
export function useFinalPhoto(request) {
  const ports = usePorts();
  const key = `final-photo/${request.id}`;
  const unsent = useFormDrafts(({ forms }) => forms[key]?.values);
  const sent = request.photos.find((photo) => photo.kind === "completion");

  const upload = useRequestMutation(request.id, ({ photo, stopping: { signal } }) =>
    uploadPhoto(ports, request.id, photo, { kind: "completion", signal }),
  );
  const removal = useRequestMutation(request.id, () =>
    ports.api.delete(`/requests/${request.id}/photos/completion`),
  );
  const send = (photo) => upload.mutate({ photo, stopping: new AbortController() });
  const picker = usePhotoPicker(key, (photo) => {
    writeFormDraft(key, photo);
    send(photo);
  });

  function dropUnsent() {
    if (!unsent) return;
    writeFormDraft(key);
    ports.camera.discard(unsent.file);
  }
  // The request is the judge, because the response to an upload that worked can be lost.
  const onSent = useEffectEvent(dropUnsent);
  useEffect(() => {
    if (sent) onSent();
  }, [sent]);

  const isOffline = useIsOffline();
  const resumeUpload = useEffectEvent(() => {
    if (unsent && !sent && !upload.isPending) send(unsent);
  });
  useEffect(() => {
    if (!isOffline) resumeUpload();
  }, [isOffline]);

  const unsentStatus = upload.isPending || isOffline ? "waiting" : "failed";
  return {
    photo: sent ? { ...sent, status: "uploaded" } : unsent && { ...unsent, status: unsentStatus },
    picker,
    error: sent ? removal.error : unsent && upload.error,
    isPending: picker.preparing > 0 || removal.isPending || Boolean(unsent && !sent),
    retry: () => send(unsent),
    remove() {
      upload.variables?.stopping.abort();
      dropUnsent();
      removal.mutate();
    },
  };
}
