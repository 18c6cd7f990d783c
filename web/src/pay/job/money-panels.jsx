import { getAcceptedQuote, isRunning } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { dotted } from "@fourways/mobile/design/format";
import { CircleAlert, Hourglass, Lock } from "lucide-react";

import { QuoteLines } from "#pay/components/quote-lines.jsx";
import { FactRow, Summary } from "#pay/components/rows.jsx";
import { PaymentForm } from "#pay/payment/payment-form.jsx";
import { usePayment } from "#pay/payment/use-payment.js";
import { Panel } from "#shared/components/panel.jsx";

import { formatCard } from "./card-text.js";

/** What is held, and what for. */
export function HoldPanel({ request }) {
  const { payer, held_cents, total_cents, cards, extras } = request;
  if (!isRunning(request.status)) {
    return (
      <Panel label="Payment">
        <Summary
          icon={Hourglass}
          tone="amber"
          title="Waiting for the bank"
          caption="There's nothing for you to do."
        />
      </Panel>
    );
  }

  const quote = getAcceptedQuote(request);
  const driverCents = total_cents - payer.covered_cents;
  return (
    <Panel label="Payment">
      <Summary
        icon={Lock}
        tone="violet"
        title={`${formatMoney(held_cents)} is held`}
        caption={dotted(
          ...cards.map(formatCard),
          driverCents > 0 && `${formatMoney(driverCents)} on the driver's card`,
          payer.po_number && `PO ${payer.po_number}`,
        )}
      />
      <div className="stack divided">
        {quote.line_items.length > 0 ? (
          <QuoteLines quote={quote} />
        ) : (
          <FactRow label={request.service_label} value={formatMoney(quote.price_cents)} />
        )}
        {extras
          .filter(({ status }) => status === "approved")
          .map(({ id, description, amount_cents }) => (
            <FactRow
              key={id}
              label={description}
              caption="Extra"
              value={formatMoney(amount_cents)}
            />
          ))}
      </div>
    </Panel>
  );
}

function CardPrompt({ link, request, path, body, title, caption, label }) {
  const payment = usePayment(request, path, body);
  return (
    <Panel variant="attention" label={title}>
      <Summary icon={CircleAlert} tone="amber" title={title} caption={caption} />
      <PaymentForm payment={payment} entryModes={link.entry_modes} label={label} />
    </Panel>
  );
}

/** Asks for a card after a charge failed, or a hold could not be renewed. */
export function OutstandingPayment({ link, request }) {
  const { id, due_cents, unheld_cents } = request;
  if (due_cents > 0) {
    return (
      <CardPrompt
        link={link}
        request={request}
        path="/payments/capture"
        body={{ request_id: id }}
        title="The payment didn't go through"
        caption={`${formatMoney(due_cents)} is still due. You pay only that part, and only once.`}
        label={`Pay ${formatMoney(due_cents)}`}
      />
    );
  }
  return (
    unheld_cents > 0 && (
      <CardPrompt
        link={link}
        request={request}
        path={`/requests/${id}/hold`}
        title="This job needs a card"
        caption="The hold couldn't be renewed, so the provider is waiting."
        label={`Confirm and hold ${formatMoney(unheld_cents)}`}
      />
    )
  );
}
