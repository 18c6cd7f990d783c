import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";
import { useOwnRequests } from "#src/hooks/use-requests";

const PROMPTS = {
  bank_check: ({ status, service_label }) => ({
    icon: "landmark",
    title: status === "open" ? "Finish your booking" : "Finish your payment",
    caption: `${service_label} · Confirm with your bank`,
  }),
  new_card: ({ service_label }) => ({
    icon: "credit-card",
    title: "Your job needs a card",
    caption: `${service_label} · Pick one to keep it going`,
  }),
};

/** Leads back to a payment that waits on the driver. `action` is a row's `payment_action`. */
export const PaymentPrompt = ({ request, action }) => (
  <ListRow
    tone="amber"
    iconTone="amber"
    {...PROMPTS[action](request)}
    onPress={() => router.push(`/request/${request.id}/pay`)}
  />
);

export function PaymentPrompts() {
  const requests = useOwnRequests().data?.active ?? [];
  return requests
    .filter((request) => request.payment_action)
    .map((request) => (
      <PaymentPrompt key={request.id} request={request} action={request.payment_action} />
    ));
}
