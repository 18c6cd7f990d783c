import { buzz } from "#src/services/haptics";
import { useSharingSettings } from "#src/state/position-sharing";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** Takes a job's next step. It is called with `{ status, final_amount_cents? }`. */
export function useJobStep(requestId) {
  const { api, positionSharing } = usePorts();
  return useRequestMutation(requestId, async (step) => {
    const position = positionSharing.getStepPosition();
    const request = await api.post(`/requests/${requestId}/status`, { ...step, position });
    if (step.status === "completed") buzz();
    // Not awaited, since the permission prompt must not hold up the step.
    if (step.status === "en_route" && useSharingSettings.getState().isOn) {
      positionSharing.startSharing(requestId, { mayPrompt: true });
    }
    return request;
  });
}

/** Updates the expected arrival. It is called with `{ eta_minutes }`. */
export function useUpdateEta(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (eta) => api.post(`/requests/${requestId}/eta`, eta));
}

/** Sends the trucker's answer to On site. It is called with whether the provider is there. */
export function useAnswerArrival(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (present) =>
    api.post(`/requests/${requestId}/arrival`, { present }),
  );
}
