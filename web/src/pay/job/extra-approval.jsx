import { formatMoney } from "@fourways/domain/money";
import { SECOND } from "@fourways/domain/time";
import { ReceiptText } from "lucide-react";
import { useEffect, useState } from "react";

import { api } from "#pay/api.js";
import { Summary } from "#pay/components/rows.jsx";
import { PaymentForm } from "#pay/payment/payment-form.jsx";
import { payWithSavedCard } from "#pay/payment/send-payment.js";
import { usePayment } from "#pay/payment/use-payment.js";
import { useCardsQuery, useRequestMutation } from "#pay/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { FormError } from "#shared/components/text-field.jsx";

import { formatCard } from "./card-text.js";

/** True for a second after mounting, and after each change of `key`. */
function useIsGuarded(key) {
  const [settledKey, setSettledKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), SECOND);
    return () => clearTimeout(timer);
  }, [key]);
  return settledKey !== key;
}

export function ExtraApproval({ link, request, extra, index }) {
  const approval = usePayment(request, `/extras/${extra.id}/approve`);
  const decline = useRequestMutation(() => api.post(`/extras/${extra.id}/decline`));
  const cards = useCardsQuery();
  const [wantsNewCard, setWantsNewCard] = useState(false);
  // When the extra above is answered, this one moves under the pointer.
  const isGuarded = useIsGuarded(index);
  const card = cards.data?.items.find(({ selected }) => selected);
  const showsForm = wantsNewCard || (!card && !cards.isPending);
  const amount = formatMoney(extra.amount_cents);

  return (
    <Panel variant="attention" label={`Extra work: ${extra.description}`}>
      <Summary
        icon={ReceiptText}
        tone="amber"
        title="Extra work needs your OK"
        caption={`Brings the total to ${formatMoney(request.total_cents + extra.amount_cents)}`}
      />
      <div className="row spread extra-line">
        <p className="user-text" data-tone="soft">
          {extra.description}
        </p>
        <p className="section-title">{amount}</p>
      </div>
      {showsForm ? (
        <PaymentForm payment={approval} entryModes={link.entry_modes} label={`Approve ${amount}`} />
      ) : (
        <FormError message={approval.error?.message} />
      )}
      <FormError message={decline.error?.message} />
      <fieldset className="columns" disabled={isGuarded}>
        <Button
          isBusy={decline.isPending}
          disabled={approval.isPending}
          onClick={() => decline.mutate()}
        >
          Decline
        </Button>
        {!showsForm && (
          <Button
            variant="primary"
            isBusy={approval.isPending}
            disabled={!card || decline.isPending}
            onClick={() => approval.start((call) => payWithSavedCard(call, card))}
          >
            Approve
          </Button>
        )}
      </fieldset>
      {card && !showsForm && (
        <div className="row spread card-choice">
          <p className="caption">On {formatCard(card)}</p>
          <Button variant="link" onClick={() => setWantsNewCard(true)}>
            Use another card
          </Button>
        </div>
      )}
    </Panel>
  );
}
