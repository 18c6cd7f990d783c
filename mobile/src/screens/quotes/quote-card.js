import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Pill, RatingPill } from "#src/components/pill";
import { Sheet } from "#src/components/sheet";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { touch } from "#src/design/tokens";
import { ProviderComments } from "#src/screens/reviews/provider-comments";

import { formatArrival } from "./format-arrival.js";
import { calloutTerms, QuoteTerms } from "./quote-terms.js";

export function QuoteCard({ request, quote, marks }) {
  const [showsDetails, setShowsDetails] = useState(false);
  const name = quote.provider.business_name;

  function accept() {
    setShowsDetails(false);
    router.push(`/request/${request.id}/pay?quote=${quote.id}`);
  }

  return (
    <Panel leading role="group" aria-label={`Quote from ${name}`}>
      <Row align="flex-start">
        <Column gap="xxs" grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xxs" wrap>
            <RatingPill provider={quote.provider} />
            {marks.map((mark) => (
              <Pill key={mark} label={mark} tone="success" />
            ))}
          </Row>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="price">{formatMoney(quote.price_cents)}</Text>
          <Text variant="caption">arrives {formatArrival(request, quote)}</Text>
        </Column>
      </Row>
      <Row wrap>
        <Tap
          label={`Details and reviews of ${name}`}
          onPress={() => setShowsDetails(true)}
          style={styles.details}
        >
          {quote.note && (
            <Text variant="caption" numberOfLines={2}>
              {quote.note}
            </Text>
          )}
          <Text variant="caption">{calloutTerms(quote)}</Text>
          <Text variant="caption" weight="semibold" tone="accent">
            Details and reviews ›
          </Text>
        </Tap>
        <Button label="Accept quote" size="compact" onPress={accept} style={styles.accept} />
      </Row>
      {showsDetails && (
        <Sheet
          title={name}
          onClose={() => setShowsDetails(false)}
          footer={<Button label="Accept quote" onPress={accept} />}
        >
          <Panel>
            <QuoteTerms request={request} quote={quote} priceCaption="Firm, tax included" />
          </Panel>
          <ProviderComments providerId={quote.provider_id} provider={quote.provider} />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The details take the spare width until the button wraps, and then the button takes its line.
  details: { flexGrow: 100, flexBasis: 140, minHeight: touch.min, justifyContent: "center" },
  accept: { flexGrow: 1 },
});
