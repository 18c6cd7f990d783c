import { useMutation } from "@tanstack/react-query";

import { currentTimeZone } from "#src/design/time-zone";
import { useSession } from "#src/state/session";

import { usePorts } from "./use-ports.js";

/** Offers a document from our server, dated in the phone's time zone, to other apps. */
export function useShareFile(mimeType) {
  const { api, files } = usePorts();
  const token = useSession((session) => session.token);

  return useMutation({
    async mutationFn({ path, query, name }) {
      const search = new URLSearchParams({ ...query, tz: currentTimeZone() });
      try {
        await files.share({ url: `${api.baseUrl}${path}?${search}`, token, name, mimeType });
      } catch (cause) {
        throw new Error("The file didn't download. Check your signal and try again.", { cause });
      }
    },
  });
}
