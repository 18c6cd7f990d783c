import { isAwaitingArrival } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { ContactButtons } from "#src/screens/chat/contact-buttons";
import { formatCards } from "#src/screens/payment/card-text";
import { getLeadingCard } from "#src/screens/request/leading-card";
import { ProviderPills } from "#src/screens/reviews/provider-pills";

import { ExpectedArrival } from "./expected-arrival.js";

function describeHold(request) {
  const { held_cents, cards } = request;
  if (held_cents === 0) return null;
  const held = `${formatMoney(held_cents)} held`;
  if (cards.length === 0) return held;
  return `${held} on ${formatCards(request, (card) => card.brand)}`;
}

export function ProviderCard({ request }) {
  const { provider, status } = request;
  const isAwaited = isAwaitingArrival(status);
  const hold = describeHold(request);

  return (
    <Panel leading={isAwaited && getLeadingCard(request, "trucker") === "status"}>
      {isAwaited && <ExpectedArrival request={request} note={hold} />}
      <Row>
        <Column gap="xxs" align="flex-start" grow>
          <Text variant="heading" numberOfLines={2}>
            {provider.business_name}
          </Text>
          <ProviderPills provider={provider} />
        </Column>
        <ContactButtons request={request} name={provider.business_name} phone={provider.phone} />
      </Row>
      {status === "on_site" && request.work_authorized_at && hold && (
        <Text variant="caption">{hold}</Text>
      )}
    </Panel>
  );
}
