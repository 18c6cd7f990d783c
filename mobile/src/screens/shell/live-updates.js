import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePorts } from "#src/hooks/use-ports";
import { refreshRequest } from "#src/hooks/use-requests";
import { useSession } from "#src/state/session";

export function LiveUpdates() {
  const { realtime } = usePorts();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  useEffect(() => realtime.connect(token), [realtime, token]);
  useEffect(
    () => realtime.onEvent((event) => refreshRequest(queryClient, event.request_id)),
    [realtime, queryClient],
  );
  return null;
}
