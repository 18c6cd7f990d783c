import { useCharge } from "./use-charge.js";
import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

export function useProposeExtra(request) {
  const { api } = usePorts();
  return useRequestMutation(request.id, (extra) =>
    api.post(`/requests/${request.id}/extras`, extra),
  );
}

export function useApproveExtra(request, extra) {
  const { api } = usePorts();
  return useCharge(request, (choice) => api.post(`/extras/${extra.id}/approve`, choice), extra.id);
}

export function useDeclineExtra(request, extra) {
  const { api } = usePorts();
  return useRequestMutation(request.id, () => api.post(`/extras/${extra.id}/decline`));
}
