import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { countOf } from "#src/design/format";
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

const accountId = () => useSession.getState().user?.id;

/**
 * `pick("camera" | "library", limit)` calls `onPhoto({ id, file, width, height })` for each picture,
 * once it is kept on the phone. The caller discards the `file` when done with it.
 */
export function usePhotoPicker(onPhoto) {
  const { camera } = usePorts();
  const [preparing, setPreparing] = useState(0);
  const [problem, setProblem] = useState(null);

  async function take(picking, limit) {
    const owner = accountId();
    setProblem(null);
    const uris = await picking.catch(() => setProblem(UNAVAILABLE));
    if (uris === null) setProblem(DENIED);
    if (!uris) return;
    if (uris.length > limit) {
      setProblem({ message: `There was room for only ${countOf(limit, "more photo")}.` });
    }

    const kept = uris.slice(0, limit);
    setPreparing((count) => count + kept.length);
    for (const uri of kept) {
      const id = randomUUID();
      const file = `${owner}/${id}.jpg`;
      const size = await camera.keep(uri, file).catch(() => setProblem(UNREADABLE));
      if (size && owner === accountId()) onPhoto({ id, file, ...size });
      else camera.discard(file);
      setPreparing((count) => count - 1);
    }
  }

  return {
    pick: (source, limit = 1) => take(camera.pick(source, limit), limit),
    recover: (limit) => take(camera.recover(), limit),
    preparing,
    problem,
  };
}
