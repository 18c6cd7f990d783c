import { findBankCheck } from "@fourways/domain/payment-attempts";
import { useLocalSearchParams } from "expo-router";

import { Button } from "#src/components/button";
import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { usePaymentMethods } from "#src/hooks/use-payment-methods";
import { useRequest } from "#src/hooks/use-requests";
import { RequestFallback } from "#src/screens/request/request-fallback";

import { balanceBill, createHoldBill, quoteBill } from "./bills.js";
import { Checkout } from "./checkout.js";
import { LeavePayment, returnToRequest } from "./leave-payment.js";

const WHY_GONE = {
  open: "The provider withdrew it.",
  cancelled: "The request was cancelled.",
  expired: "The request expired.",
};

const QuoteGone = ({ request }) => (
  <Screen
    header={<Header title="Payment" />}
    footer={<Button label="Back to request" onPress={() => returnToRequest(request.id)} />}
  >
    <EmptyState
      icon="ban"
      tone="amber"
      title="This quote is no longer available"
      message={`${WHY_GONE[request.status]} You won't be charged for it.`}
    />
  </Screen>
);

/** Books the `quote` in the address. Without one, it continues whichever payment is unfinished. */
export function PaymentScreen() {
  const { id, quote: chosenQuoteId } = useLocalSearchParams();
  const query = useRequest(id);
  // Asked for here, so that the cards do not wait on the request.
  usePaymentMethods();

  const request = query.data;
  if (!request) return <RequestFallback title="Payment" query={query} />;
  if (request.due_cents > 0) return <Checkout request={request} bill={balanceBill(request)} />;
  if (request.unheld_cents > 0)
    return <Checkout request={request} bill={createHoldBill(request)} />;

  const quoteId = chosenQuoteId ?? findBankCheck(request)?.quote_id;
  if (request.accepted_quote_id || !quoteId) return <LeavePayment />;

  const quote = request.quotes.find((offer) => offer.id === quoteId);
  if (quote?.status !== "pending") return <QuoteGone request={request} />;
  return <Checkout request={request} bill={quoteBill(request, quote)} />;
}
