import { SectionTitle } from "#src/components/header";
import { NextPageButton } from "#src/components/next-page-button";
import { Panel } from "#src/components/panel";
import { RatingPill } from "#src/components/pill";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { useProviderComments } from "#src/hooks/use-ratings";

import { Review } from "./review.js";

export function ProviderComments({ providerId, provider }) {
  const query = useProviderComments(providerId);
  const ratings = query.data?.items;

  return (
    <>
      <SectionTitle title="What drivers say">
        <RatingPill provider={provider} />
      </SectionTitle>
      {!ratings && <QueryFallback query={query} rows={2} />}
      {ratings?.length === 0 && <Text tone="muted">No comments yet.</Text>}
      {ratings?.map((rating) => (
        <Panel key={rating.id}>
          <Review rating={rating} />
        </Panel>
      ))}
      <NextPageButton query={query} label="More comments" />
    </>
  );
}
