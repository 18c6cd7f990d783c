import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { space, touch } from "#src/design/tokens";
import { StandingPill } from "#src/screens/reviews/provider-pills";
import { TrackRecordLine } from "#src/screens/reviews/track-record-line";

import { formatArrival } from "./format-arrival.js";
import { QuoteDetailsSheet } from "./quote-details-sheet.js";
import { QuoteNotes } from "./quote-notes.js";
import { calloutTerms } from "./quote-terms.js";

export function QuoteCard({ request, quote, marks }) {
  const [showsDetails, setShowsDetails] = useState(false);
  const name = quote.provider.business_name;

  function accept() {
    setShowsDetails(false);
    router.push(`/request/${request.id}/pay?quote=${quote.id}`);
  }

  return (
    <Panel role="group" aria-label={`Quote from ${name}`} style={styles.card}>
      <Row align="flex-start">
        <Column gap="xxs" grow>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xs" wrap>
            <StandingPill provider={quote.provider} />
            {quote.provider.base_town && (
              <Text variant="caption" tone="soft">
                {quote.provider.base_town}
              </Text>
            )}
          </Row>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="price">{formatMoney(quote.price_cents)}</Text>
          <Text variant="caption">arrives {formatArrival(request, quote)}</Text>
        </Column>
      </Row>
      <TrackRecordLine provider={quote.provider} />
      <QuoteNotes request={request} quote={quote} marks={marks} />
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
        <QuoteDetailsSheet
          request={request}
          quote={quote}
          onAccept={accept}
          onClose={() => setShowsDetails(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  // The details take the spare width until the button wraps, and then the button takes its line.
  details: { flexGrow: 100, flexBasis: 140, minHeight: touch.min, justifyContent: "center" },
  accept: { flexGrow: 1 },
});
