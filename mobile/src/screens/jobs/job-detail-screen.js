import { isAwaitingArrival, isRunning } from "@fourways/domain/lifecycle";

import { Deferred } from "#src/components/deferred";
import { SectionTitle } from "#src/components/header";
import { UrgencyPill } from "#src/components/status-pill";
import { Timeline } from "#src/components/timeline";
import { dotted } from "#src/design/format";
import { useSharingForJob } from "#src/hooks/use-tracking";
import { DisputeCards } from "#src/screens/disputes/dispute-cards";
import { EndedCard } from "#src/screens/endings/ended-card";
import { ProviderEndings } from "#src/screens/endings/provider-endings";
import { ExtraWork } from "#src/screens/extras/extra-work";
import { PaymentStanding } from "#src/screens/payment/payment-standing";
import { FinalPhotoCard } from "#src/screens/photos/final-photo-card";
import { MapCard } from "#src/screens/places/map-card";
import { AcceptedQuote } from "#src/screens/quotes/accepted-quote";
import { getLeadingCard } from "#src/screens/request/leading-card";
import { truckMarker } from "#src/screens/request/markers";
import { RequestFacts } from "#src/screens/request/request-facts";
import { RequestPage } from "#src/screens/request/request-page";
import { SupportRow } from "#src/screens/support/support-row";

import { AuthorizationCard } from "./authorization-card.js";
import { JobMap } from "./job-map.js";
import { JobRecords } from "./job-records.js";
import { NextStepButton } from "./next-step-button.js";
import { SharingSwitch } from "./sharing-switch.js";
import { getDropOff, TruckCard } from "./truck-card.js";

/** Until On site the page leads with the way to the truck, unless the money is no longer held. */
function WayToTruck({ request }) {
  const isHeld = request.held_cents >= request.total_cents;
  return (
    <>
      {!isHeld && <PaymentStanding request={request} />}
      <JobMap request={request} />
      <TruckCard request={request} />
      <Deferred>
        {request.status === "en_route" && <SharingSwitch request={request} />}
        <Timeline request={request} />
        {isHeld && <PaymentStanding request={request} />}
      </Deferred>
    </>
  );
}

const JobProgress = ({ request }) => (
  <>
    <Timeline request={request} />
    <EndedCard request={request} isLeading={getLeadingCard(request, "provider") === "status"} />
    {request.status === "on_site" && <AuthorizationCard request={request} />}
    <PaymentStanding request={request} />
    <TruckCard request={request} />
    <ExtraWork request={request} />
    <ProviderEndings request={request} />
    <FinalPhotoCard request={request} />
  </>
);

export function JobDetailScreen({ query }) {
  const request = query.data;
  const { number, status, trucker } = request;
  const isOnTheWay = isAwaitingArrival(status);
  useSharingForJob(request);

  return (
    <RequestPage
      query={query}
      subtitle={dotted(`Job ${number}`, trucker.display_name, trucker.truck_unit)}
      footer={isRunning(status) && <NextStepButton key={status} request={request} />}
    >
      <DisputeCards request={request} />
      {isOnTheWay ? <WayToTruck request={request} /> : <JobProgress request={request} />}
      <Deferred>
        <JobRecords request={request} />
        <SectionTitle title="The job">
          <UrgencyPill request={request} />
        </SectionTitle>
        <RequestFacts
          request={request}
          withPlace={!isRunning(status) || Boolean(getDropOff(request))}
        />
        <AcceptedQuote request={request} />
        {status === "on_site" && <MapCard markers={[truckMarker(request)]} height={150} />}
        {isOnTheWay && <ProviderEndings request={request} />}
        <SupportRow jobNumber={request.number} />
      </Deferred>
    </RequestPage>
  );
}
