import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

export function useReportProblem(request) {
  const { api } = usePorts();
  return useRequestMutation(request.id, (report) =>
    api.post(`/requests/${request.id}/disputes`, report),
  );
}

export function useRespondToDispute({ id, request_id }) {
  const { api } = usePorts();
  return useRequestMutation(request_id, (body) => api.post(`/disputes/${id}/response`, body));
}

export function useWithdrawDispute({ id, request_id }) {
  const { api } = usePorts();
  return useRequestMutation(request_id, () => api.post(`/disputes/${id}/withdraw`));
}
