import { describePlace } from "@fourways/domain/address";
import { Share } from "react-native";

import { dotted } from "#src/design/format";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

const getLinkPath = (request) => `/requests/${request.id}/payment-link`;

function composeMessage(request, url) {
  const job = dotted(
    request.service_label,
    request.trucker.truck_unit,
    describePlace(request).short,
  );
  return `I need roadside help: ${job}. Please pick a quote and pay here:\n${url}`;
}

/** Gets the request's payment link, and offers it to the share sheet. */
export function useSharePaymentLink(request) {
  const { api } = usePorts();
  return useRequestMutation(request.id, async () => {
    const { url } = await api.post(getLinkPath(request));
    // Some share sheets reject when they are dismissed, which is no failure.
    await Share.share({ message: composeMessage(request, url) }).catch(() => {});
  });
}

export function useRevokePaymentLink(request) {
  const { api } = usePorts();
  return useRequestMutation(request.id, () => api.delete(getLinkPath(request)));
}
