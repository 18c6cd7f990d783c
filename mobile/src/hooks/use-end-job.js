import { ENDINGS } from "@fourways/domain/endings";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** Ends a request for the fee that was shown. The server refuses if it would now cost more. */
export function useEndJob({ id, status }) {
  const { api, paymentGateway } = usePorts();
  return useRequestMutation(id, ({ action, feeCents, note }) =>
    action === "cancel" && status === "assigned"
      ? paymentGateway.void(id)
      : api.post(`/requests/${id}/cancel`, {
          reason: ENDINGS[action].reason,
          note,
          expected_fee_cents: feeCents,
        }),
  );
}
