import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";
import { findBankCheck } from "@fourways/domain/payment-attempts";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { useUser } from "#src/hooks/use-account";
import { getLeadingCard } from "#src/screens/request/leading-card";

import { CompanyPayingCard, WaitingOnCompanyCard } from "./company-cards.js";
import { PaymentPrompt } from "./payment-prompts.js";
import { UnheldCard } from "./unheld-card.js";
import {
  ChargebackCard,
  DeletedDebtorCard,
  PaidCard,
  RefundedCard,
  WaivedCard,
} from "./settled-cards.js";

function Failed({ request, isTrucker, isLeading }) {
  if (!isTrucker && request.unpaid_reason === "account_deleted") {
    return <DeletedDebtorCard request={request} isLeading={isLeading} />;
  }
  const due = formatMoney(request.due_cents);
  const isCompanyDebt = request.payer?.due_cents === request.due_cents;
  if (isTrucker && isCompanyDebt) {
    const caption = `Their ${due} payment failed, and we've asked them to pay again. You owe nothing.`;
    return <WaitingOnCompanyCard {...{ request, caption, isLeading }} />;
  }
  return (
    <Panel leading={isLeading} tone={isTrucker ? "danger" : "amber"}>
      <Summary
        icon="circle-alert"
        iconTone={isTrucker ? "danger" : "amber"}
        title="Payment failed"
        caption={
          isTrucker
            ? `${due} couldn't be charged. Pick a card to settle up.`
            : `${due} is still owed. We've asked the ${isCompanyDebt ? "driver's company" : "driver"} to pay again.`
        }
      />
      {isTrucker && (
        <Button
          label="Pay again"
          variant={isLeading ? "primary" : "secondary"}
          onPress={() => router.push(`/request/${request.id}/pay`)}
        />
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

function Held({ request, isTrucker }) {
  if (isTrucker) return request.payer?.covered_cents > 0 && <CompanyPayingCard request={request} />;
  return (
    request.held_cents > 0 && (
      <ListRow
        icon="lock"
        iconTone="success"
        title={`${formatMoney(request.held_cents)} is held`}
        caption={`You get ${formatMoney(request.net_cents)} when it's done`}
      />
    )
  );
}

const CARDS_BY_STATE = {
  running: Held,
  unpaid: Failed,
  partly_paid: Failed,
  processing: Processing,
  paid: PaidCard,
  refunded: RefundedCard,
  charged_back: ChargebackCard,
  waived: WaivedCard,
};

/** Where a job's money stands, for either party. */
export function PaymentStanding({ request }) {
  const role = useUser()?.role;
  if (request.status === "open" && findBankCheck(request)) {
    return <PaymentPrompt request={request} action="bank_check" />;
  }
  const Card =
    request.unheld_cents > 0 ? UnheldCard : CARDS_BY_STATE[summarizeJobMoney(request).state];
  if (!Card) return null;
  const isLeading = getLeadingCard(request, role) === "payment";
  return <Card request={request} isTrucker={role === "trucker"} isLeading={isLeading} />;
}
