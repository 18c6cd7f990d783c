import { isRunning } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { Stat } from "#src/components/facts";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { formatMoment } from "#src/design/format";
import { ContactButtons } from "#src/screens/chat/contact-buttons";
import { formatCards } from "#src/screens/payment/card-text";
import { ProviderPills } from "#src/screens/reviews/provider-pills";

export function ProviderCard({ request }) {
  const { provider, cards } = request;
  const arrival = request.timeline.find(({ status }) => status === "on_site");

  return (
    <Panel leading={isRunning(request.status)}>
      <Row>
        <Column gap="xxs" align="flex-start" grow>
          <Text variant="heading" numberOfLines={2}>
            {provider.business_name}
          </Text>
          <ProviderPills provider={provider} />
        </Column>
        <ContactButtons request={request} name={provider.business_name} phone={provider.phone} />
      </Row>
      {isRunning(request.status) && (
        <Row gap="xs" align="stretch" wrap>
          <Stat
            icon="clock"
            value={formatMoment(arrival?.at ?? request.promised_at)}
            label={arrival ? "Arrived" : "Promised arrival"}
          />
          <Stat
            icon="lock"
            iconTone="violet"
            value={formatMoney(request.total_cents)}
            label={`Held on ${cards.length === 1 ? cards[0].brand : formatCards(cards)}`}
          />
        </Row>
      )}
    </Panel>
  );
}
