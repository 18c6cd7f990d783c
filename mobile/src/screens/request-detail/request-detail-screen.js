import { describePlace } from "@fourways/domain/address";
import { isAwaitingArrival, isRunning } from "@fourways/domain/lifecycle";
import { after, DAY, hasPassed } from "@fourways/domain/time";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { SectionTitle } from "#src/components/header";
import { UrgencyPill } from "#src/components/status-pill";
import { Timeline } from "#src/components/timeline";
import { dotted } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { DisputeCards } from "#src/screens/disputes/dispute-cards";
import { ReportProblemLink } from "#src/screens/disputes/report-problem-link";
import { EditRequestButton } from "#src/screens/edit-request/edit-request-button";
import { DriverEndingLink } from "#src/screens/endings/driver-ending-link";
import { EndedCard } from "#src/screens/endings/ended-card";
import { ExtraWork } from "#src/screens/extras/extra-work";
import { SuggestedQuestions } from "#src/screens/inquiries/suggested-questions";
import { JobRecords } from "#src/screens/jobs/job-records";
import { PostAgainButton } from "#src/screens/new-request/post-again-button";
import { PushPrompt } from "#src/screens/notifications/push-prompt";
import { PaymentStanding } from "#src/screens/payment/payment-standing";
import { FinalPhotoCard } from "#src/screens/photos/final-photo-card";
import { MapCard } from "#src/screens/places/map-card";
import { AcceptedQuote } from "#src/screens/quotes/accepted-quote";
import { getLeadingCard } from "#src/screens/request/leading-card";
import { truckMarker } from "#src/screens/request/markers";
import { RequestFacts } from "#src/screens/request/request-facts";
import { RequestPage } from "#src/screens/request/request-page";
import { SafetyActions } from "#src/screens/request/safety-actions";
import { SupportRow } from "#src/screens/support/support-row";

import { ArrivalQuestion } from "./arrival-question.js";
import { OpenRequestCards } from "./open-request-cards.js";
import { ProviderCard } from "./provider-card.js";
import { ProviderMap } from "./provider-map.js";

const awaitsRating = (request) =>
  request.status === "paid" && !request.rating && !request.rating_removed;

function offerRating(request) {
  if (awaitsRating(request)) router.push(`/request/${request.id}/rate`);
}

const isActive = ({ status }) => status === "open" || isRunning(status);
const isHeld = ({ status, unheld_cents }) => isRunning(status) && unheld_cents === 0;
const isUnserved = ({ status }) => ["cancelled", "expired"].includes(status);

/** A request that ended without help leaves the truck where it was, for a while at least. */
const mayBeStranded = (request) =>
  isActive(request) ||
  (isUnserved(request) && !hasPassed(after(request.ended_at, DAY), Date.now()));

function nextStepOf(request) {
  if (isActive(request)) {
    return (
      <DriverEndingLink request={request} fallback={<ReportProblemLink request={request} />} />
    );
  }
  if (awaitsRating(request))
    return <Button label="Rate provider" icon="star" onPress={() => offerRating(request)} />;
  // The trucker's own debt blocks the next booking, so Pay again is the primary button.
  const variant = request.due_cents > (request.payer?.due_cents ?? 0) ? "secondary" : "primary";
  return isUnserved(request) && <PostAgainButton request={request} variant={variant} />;
}

/** While help is on its way, the page leads with where it is and when it is due. */
const AwaitedJob = ({ request }) => (
  <>
    {!isHeld(request) && <PaymentStanding request={request} />}
    {request.status === "en_route" && <ProviderMap request={request} />}
    <ProviderCard request={request} />
    <Deferred>
      <Timeline request={request} />
    </Deferred>
  </>
);

/** The trucker's own extra comes before the question about the arrival, since approving it answers both. */
function OnSiteQuestions({ request }) {
  const hasPendingExtra =
    !request.payer && request.extras.some(({ status }) => status === "pending");
  return (
    <>
      {!hasPendingExtra && <ArrivalQuestion request={request} />}
      <ExtraWork request={request} />
      {hasPendingExtra && <ArrivalQuestion request={request} />}
    </>
  );
}

const RequestProgress = ({ request }) => (
  <>
    <Timeline request={request} />
    <EndedCard request={request} isLeading={getLeadingCard(request, "trucker") === "status"} />
    {!isHeld(request) && <PaymentStanding request={request} />}
    {request.status === "open" && (
      <>
        <OpenRequestCards request={request} />
        <PushPrompt />
      </>
    )}
    {request.status === "on_site" && <OnSiteQuestions request={request} />}
    <FinalPhotoCard request={request} />
    {request.status !== "on_site" && <ExtraWork request={request} />}
    {request.provider && <ProviderCard request={request} />}
  </>
);

export function RequestDetailScreen({ query }) {
  const request = query.data;
  // An account that inherited a deleted one's debt can see that job, but only pay for it.
  const isRequester = useUser()?.id === request.trucker_id;
  const LeadingCards = isAwaitingArrival(request.status) ? AwaitedJob : RequestProgress;
  // The pinned link can then be an ending, so a report needs a link of its own.
  const mayStillCallOff = request.status === "on_site" && !request.work_authorized_at;

  return (
    <RequestPage
      query={query}
      onStatusChange={isRequester && !request.disputed ? offerRating : undefined}
      subtitle={dotted(`Job ${request.number}`, describePlace(request).headline)}
      footer={isRequester && nextStepOf(request)}
    >
      <DisputeCards request={request} />
      <LeadingCards request={request} />
      {isHeld(request) && <PaymentStanding request={request} />}
      <Deferred>
        <JobRecords request={request} />
        {isRequester && !isActive(request) && <ReportProblemLink request={request} />}
        {mayBeStranded(request) && <SafetyActions request={request} />}
        {request.status === "open" && <SuggestedQuestions request={request} />}
        {request.status !== "en_route" && <MapCard markers={[truckMarker(request)]} height={150} />}
        <SectionTitle title="Your request">
          <UrgencyPill request={request} />
        </SectionTitle>
        <RequestFacts request={request} withPlace />
        <EditRequestButton request={request} />
        <AcceptedQuote request={request} />
        {mayStillCallOff && <ReportProblemLink request={request} />}
        <SupportRow jobNumber={request.number} />
      </Deferred>
    </RequestPage>
  );
}
