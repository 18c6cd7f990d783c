import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";

import { countOf } from "#src/design/format";
import { readFormDraft, writeFormDraft } from "#src/state/form-drafts";
import { useSession } from "#src/state/session";

import { usePorts } from "./use-ports.js";

const DENIED = {
  isDenied: true,
  message:
    "Fourways isn't allowed to use the camera. In Settings, open Fourways and turn on Camera, or choose from your library.",
};
const UNAVAILABLE = { message: "That didn't open. Try again." };
const UNREADABLE = {
  message: "A picture couldn't be read or saved. Try another, and check that the phone has space.",
};

// The form draft that records which picker is open, as `{ pickerId, limit }`.
const OPEN_PICKER_KEY = "open-photo-picker";

const getUserId = () => useSession.getState().user?.id;

/**
 * `pick("camera" | "library", limit)` saves each selected image and passes it to
 * `onPhoto({ id, file, width, height })`. The caller is responsible for discarding `file`.
 *
 * Android may kill the process while the camera is open. The result is then delivered when a picker
 * with the same `pickerId` next mounts.
 */
export function usePhotoPicker(pickerId, onPhoto) {
  const { camera } = usePorts();
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState(null);

  async function savePhotos(uris, limit, userId) {
    if (uris.length > limit) {
      setProblem({ message: `There was room for only ${countOf(limit, "more photo")}.` });
    }

    const acceptedUris = uris.slice(0, limit);
    setPreparing((count) => count + acceptedUris.length);
    for (const uri of acceptedUris) {
      const id = randomUUID();
      const file = `${userId}/${id}.jpg`;
      const size = await camera.keep(uri, file).catch(() => setProblem(UNREADABLE));
      if (size && userId === getUserId()) onPhoto({ id, file, ...size });
      else camera.discard(file);
      setPreparing((count) => count - 1);
    }
  }

  function handlePickerResult(urisPromise, limit) {
    const userId = getUserId();
    return urisPromise
      .finally(() => writeFormDraft(OPEN_PICKER_KEY))
      .then(
        (uris) => (uris ? savePhotos(uris, limit, userId) : setProblem(DENIED)),
        () => setProblem(UNAVAILABLE),
      );
  }

  function pickPhotos(source, limit = 1) {
    setProblem(null);
    writeFormDraft(OPEN_PICKER_KEY, { pickerId, limit });
    return handlePickerResult(camera.pick(source, limit), limit);
  }

  const recoverPhotos = useEffectEvent(() => {
    const openPicker = readFormDraft(OPEN_PICKER_KEY);
    if (openPicker?.pickerId === pickerId) handlePickerResult(camera.recover(), openPicker.limit);
  });
  useEffect(() => recoverPhotos(), []);

  return { pick: pickPhotos, preparing, problem };
}
