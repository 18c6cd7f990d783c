import { isNewProvider } from "@fourways/domain/track-record";

import { Row } from "#src/components/layout";
import { Pill, RatingPill } from "#src/components/pill";

/** Verified, or New for an unverified provider with no history, or nothing. */
export function StandingPill({ provider }) {
  if (provider.verified) return <Pill label="Verified" icon="badge-check" tone="success" />;
  return isNewProvider(provider) && <Pill label="New" tone="violet" />;
}

export const ProviderPills = ({ provider }) => (
  <Row gap="xxs" wrap>
    <StandingPill provider={provider} />
    <RatingPill provider={provider} />
  </Row>
);
