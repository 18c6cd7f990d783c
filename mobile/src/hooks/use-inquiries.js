import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** Takes `{ question_key }` or `{ text }`. It needs no id, since the server merges a repeat. */
export function useSendInquiry(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (body) =>
    api.post(`/requests/${requestId}/inquiries`, body),
  );
}

/** Takes `{ answer }` or `{ skip: true }`. */
export function useAnswerInquiry({ id, request_id }) {
  const { api } = usePorts();
  return useRequestMutation(request_id, (body) => api.post(`/inquiries/${id}/answer`, body));
}

/** The server refuses an edit that would withdraw quotes, until it is sent with `keep_quotes` off. */
export function useEditRequest(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (changes) =>
    api.patch(`/requests/${requestId}`, { keep_quotes: true, ...changes }),
  );
}

export function usePassLead(requestId) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return useRequestMutation(requestId, async () => {
    await api.post(`/requests/${requestId}/pass`);
    // The list is shown next, and its rows must not shift once it is.
    await queryClient.refetchQueries({ queryKey: queryKeys.leads });
  });
}

export function useUndoPass(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, () => api.delete(`/requests/${requestId}/pass`));
}
