import { buzz } from "#src/services/haptics";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** Moves a job to the status that it is called with. */
export function useJobStep(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, async (status) => {
    const request = await api.post(`/requests/${requestId}/status`, { status });
    if (status === "completed") buzz();
    return request;
  });
}
