import { Row } from "#src/components/layout";
import { Pill, RatingPill } from "#src/components/pill";

/** Verified, or New for an unverified provider with no history, or nothing. */
export function StandingPill({ provider: { verified, rating_count, track_record } }) {
  if (verified) return <Pill label="Verified" icon="badge-check" tone="success" />;
  return (
    rating_count === 0 && track_record.drivers_served === 0 && <Pill label="New" tone="violet" />
  );
}

export const ProviderPills = ({ provider }) => (
  <Row gap="xxs" wrap>
    <StandingPill provider={provider} />
    <RatingPill provider={provider} />
  </Row>
);
