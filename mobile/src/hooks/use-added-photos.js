import { useEffect, useEffectEvent, useState } from "react";

import { uploadPhoto } from "#src/services/upload-photo";

import { usePhotoPicker } from "./use-photo-picker.js";
import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";
import { useSavedValue } from "./use-saved-value.js";

/** The photos of a posted request. One that is picked uploads at once, and is kept until that works. */
export function useAddedPhotos(request) {
  const ports = usePorts();
  const key = `request-photos/${request.id}`;
  const [savedPhotos, setSavedPhotos] = useSavedValue(key, []);
  const [uploadingIds, setUploadingIds] = useState([]);

  function discardPhoto(photo) {
    setSavedPhotos((photos) => photos.filter(({ id }) => id !== photo.id));
    ports.camera.discard(photo.file);
  }

  const upload = useRequestMutation(request.id, (photo) =>
    uploadPhoto(ports, request.id, photo, {}),
  );
  function sendPhoto(photo) {
    setUploadingIds((ids) => [...ids, photo.id]);
    upload.mutateAsync(photo).then(
      () => discardPhoto(photo),
      () => setUploadingIds((ids) => ids.filter((id) => id !== photo.id)),
    );
  }

  const picker = usePhotoPicker(key, (photo) => {
    setSavedPhotos((photos) => [...photos, photo]);
    sendPhoto(photo);
  });

  // The response to an upload that worked can be lost.
  const isAttached = (photo) => request.photos.some(({ id }) => id === photo.id);
  const discardAttached = useEffectEvent(() =>
    savedPhotos.filter(isAttached).forEach(discardPhoto),
  );
  useEffect(() => discardAttached(), [request.photos]);

  const unsent = savedPhotos
    .filter((photo) => !isAttached(photo))
    .map((photo) => ({ ...photo, status: uploadingIds.includes(photo.id) ? "waiting" : "failed" }));
  const failed = unsent.filter(({ status }) => status === "failed");
  return {
    photos: [...request.photos.map((photo) => ({ ...photo, status: "uploaded" })), ...unsent],
    picker,
    hasFailed: failed.length > 0,
    error: upload.error,
    retryFailed: () => failed.forEach(sendPhoto),
    removeFailed: () => failed.forEach(discardPhoto),
  };
}
