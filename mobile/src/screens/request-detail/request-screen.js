import { useLocalSearchParams } from "expo-router";
import { memo } from "react";

import { useUser } from "#src/hooks/use-account";
import { useQuoteDefaults } from "#src/hooks/use-quotes";
import { useRequest } from "#src/hooks/use-requests";
import { useServiceType, useServiceTypes } from "#src/hooks/use-service-types";
import { JobDetailScreen } from "#src/screens/jobs/job-detail-screen";
import { LeadDetailScreen } from "#src/screens/leads/lead-detail-screen";
import { LeadOutcomeScreen } from "#src/screens/leads/lead-outcome-screen";
import { isGone, RequestFallback } from "#src/screens/request/request-fallback";

import { RequestDetailScreen } from "./request-detail-screen.js";

/** A request has one address for everyone, so a lead turns into its job without a page change. */
export const RequestScreen = memo(function RequestScreen() {
  const query = useRequest(useLocalSearchParams().id);
  return useUser().role === "trucker" ? (
    <ForTrucker query={query} />
  ) : (
    <ForProvider query={query} />
  );
});

function ForTrucker({ query }) {
  // Fetched in parallel with the request, for PostAgainButton.
  useServiceTypes();
  if (!query.data || isGone(query)) return <RequestFallback title="Request" query={query} />;
  return <RequestDetailScreen query={query} />;
}

function ForProvider({ query }) {
  const type = useServiceType(query.data?.service_type);
  const request = query.data;
  const defaults = useQuoteDefaults({ enabled: !request?.provider_id });
  // The quote form is filled in once, so it waits for the first answer about last-used rates.
  const awaitsDefaults =
    request?.status === "open" && defaults.isLoading && defaults.failureCount === 0;

  if (isGone(query) || request?.status === "expired")
    return <LeadOutcomeScreen requestQuery={query} />;
  if (!request || awaitsDefaults) return <RequestFallback title="Job" query={query} />;
  if (request.status !== "open") return <JobDetailScreen query={query} />;
  return (
    <LeadDetailScreen
      query={query}
      type={type}
      lastQuote={defaults.data?.find(({ service_type }) => service_type === request.service_type)}
    />
  );
}
