import { describePlace } from "@fourways/domain/address";
import { isRunning } from "@fourways/domain/lifecycle";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { SectionTitle } from "#src/components/header";
import { UrgencyPill } from "#src/components/status-pill";
import { Timeline } from "#src/components/timeline";
import { EndJobButtons } from "#src/screens/endings/end-job-buttons";
import { EndedCard } from "#src/screens/endings/ended-card";
import { ExtraWork } from "#src/screens/extras/extra-work";
import { JobRecords } from "#src/screens/jobs/job-records";
import { PostAgainButton } from "#src/screens/new-request/post-again-button";
import { PushPrompt } from "#src/screens/notifications/push-prompt";
import { PaymentStanding } from "#src/screens/payment/payment-standing";
import { MapCard } from "#src/screens/places/map-card";
import { AcceptedQuote } from "#src/screens/quotes/accepted-quote";
import { QuoteList } from "#src/screens/quotes/quote-list";
import { truckMarker } from "#src/screens/request/markers";
import { RequestFacts } from "#src/screens/request/request-facts";
import { RequestPage } from "#src/screens/request/request-page";
import { SafetyActions } from "#src/screens/request/safety-actions";
import { SupportRow } from "#src/screens/support/support-row";

import { ProviderCard } from "./provider-card.js";
import { WaitingCard } from "./waiting-card.js";

const awaitsRating = (request) =>
  request.status === "paid" && !request.rating && !request.rating_removed;

function offerRating(request) {
  if (awaitsRating(request)) router.push(`/request/${request.id}/rate`);
}

const isStranded = ({ status }) => status === "open" || isRunning(status);

function nextStepOf(request) {
  if (isStranded(request)) return <EndJobButtons request={request} />;
  if (awaitsRating(request))
    return <Button label="Rate provider" icon="star" onPress={() => offerRating(request)} />;
  return ["cancelled", "expired"].includes(request.status) && <PostAgainButton request={request} />;
}

export function RequestDetailScreen({ query }) {
  const request = query.data;

  return (
    <RequestPage
      query={query}
      onStatusChange={offerRating}
      subtitle={describePlace(request).headline}
      footer={nextStepOf(request)}
    >
      <Timeline timeline={request.timeline} />
      <EndedCard request={request} />
      <PaymentStanding request={request} />
      <ExtraWork request={request} />
      {request.status === "open" && (
        <>
          <WaitingCard request={request} />
          <QuoteList request={request} />
          <PushPrompt />
        </>
      )}
      {request.provider && <ProviderCard request={request} />}
      <JobRecords request={request} />
      <MapCard markers={[truckMarker(request)]} height={150} />
      {isStranded(request) && <SafetyActions request={request} />}
      <SectionTitle title="Your request">
        <UrgencyPill request={request} />
      </SectionTitle>
      <RequestFacts request={request} withPlace />
      <AcceptedQuote request={request} />
      <SupportRow jobNumber={request.number} />
    </RequestPage>
  );
}
