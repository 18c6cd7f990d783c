import { IconButton } from "#src/components/button";
import { SectionTitle } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Column, Row } from "#src/components/layout";
import { NextPageButton } from "#src/components/next-page-button";
import { Panel } from "#src/components/panel";
import { RatingPill } from "#src/components/pill";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { useProviderComments } from "#src/hooks/use-ratings";

import { Review } from "./review.js";

export function ProviderComments({ providerId, provider, onReport }) {
  const query = useProviderComments(providerId);
  const ratings = query.data?.items;

  return (
    <>
      <SectionTitle title="What drivers say">
        <RatingPill provider={provider} />
      </SectionTitle>
      <LastUpdated query={query} />
      {!ratings && <QueryFallback query={query} rows={2} />}
      {ratings?.length === 0 && <Text tone="muted">No comments yet.</Text>}
      {ratings?.map((rating) => (
        <Panel key={rating.id}>
          <Row align="flex-start">
            <Column grow>
              <Review rating={rating} />
            </Column>
            <IconButton
              icon="flag"
              tone="muted"
              label="Report this comment"
              onPress={() => onReport(rating.id)}
            />
          </Row>
        </Panel>
      ))}
      <NextPageButton query={query} label="More comments" />
    </>
  );
}
