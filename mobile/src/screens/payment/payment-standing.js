import { isRunning } from "@fourways/domain/lifecycle";
import { FEE_PERCENT, formatMoney } from "@fourways/domain/money";
import { findBankCheck } from "@fourways/domain/payment-attempts";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { useUser } from "#src/hooks/use-account";

import { formatCards } from "./card-text.js";
import { PaymentPrompt } from "./payment-prompts.js";
import { UnheldCard } from "./unheld-card.js";

function Failed({ request, isTrucker }) {
  const due = formatMoney(request.due_cents);
  return (
    <Panel leading tone={isTrucker ? "danger" : "amber"}>
      <Summary
        icon="circle-alert"
        iconTone={isTrucker ? "danger" : "amber"}
        title="Payment failed"
        caption={
          isTrucker
            ? `${due} couldn't be charged. Pick a card to settle up.`
            : `${due} is still owed. We've asked the driver to pay again.`
        }
      />
      {isTrucker && (
        <Button label="Pay again" onPress={() => router.push(`/request/${request.id}/pay`)} />
      )}
    </Panel>
  );
}

const Processing = ({ request, isTrucker }) => (
  <ListRow
    icon="hourglass"
    iconTone="amber"
    title="Payment processing"
    caption={
      isTrucker
        ? `${formatMoney(request.total_cents)} is with your bank. There's nothing for you to do.`
        : `You get ${formatMoney(request.net_cents)} when it clears`
    }
  />
);

function formatPaidCaption({ refunded_cents, net_cents, cards }, isTrucker) {
  const refunded = refunded_cents > 0 && formatMoney(refunded_cents);
  if (isTrucker) {
    return refunded ? `${refunded} of it was refunded` : `Charged to ${formatCards(cards)}`;
  }
  const earned = `You earned ${formatMoney(net_cents)} after the ${FEE_PERCENT}% fee`;
  return refunded ? `${earned} and ${refunded} refunded` : earned;
}

const Paid = ({ request, isTrucker }) => (
  <ListRow
    leading
    tone="success"
    icon="check"
    iconTone="success"
    title={`${formatMoney(request.captured_cents)} paid`}
    caption={formatPaidCaption(request, isTrucker)}
  />
);

const Held = ({ request }) => (
  <ListRow
    icon="lock"
    iconTone="success"
    title={`${formatMoney(request.held_cents)} is held`}
    caption={`You get ${formatMoney(request.net_cents)} when it's done`}
  />
);

function standingOf({ status, total_cents, held_cents, captured_cents, due_cents }, isTrucker) {
  if (isRunning(status)) return !isTrucker && held_cents > 0 && "held";
  if (status === "open" || !total_cents) return undefined;
  if (due_cents > 0) return "failed";
  return captured_cents < total_cents ? "processing" : "paid";
}

const CARDS = { held: Held, failed: Failed, processing: Processing, paid: Paid };

/** Where a job's money stands, for either party. */
export function PaymentStanding({ request }) {
  const isTrucker = useUser()?.role === "trucker";
  if (request.status === "open" && findBankCheck(request)) {
    return <PaymentPrompt request={request} action="bank_check" />;
  }
  if (request.unheld_cents > 0) return <UnheldCard request={request} isTrucker={isTrucker} />;
  const Card = CARDS[standingOf(request, isTrucker)];
  return Card ? <Card request={request} isTrucker={isTrucker} /> : null;
}
