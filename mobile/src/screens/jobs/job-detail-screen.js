import { describePlace } from "@fourways/domain/address";
import { isAwaitingArrival, isRunning } from "@fourways/domain/lifecycle";

import { Button } from "#src/components/button";
import { SectionTitle } from "#src/components/header";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { UrgencyPill } from "#src/components/status-pill";
import { Timeline } from "#src/components/timeline";
import { useIsNarrow } from "#src/design/breakpoints";
import { dotted, formatMoment } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { ContactButtons } from "#src/screens/chat/contact-buttons";
import { EndJobButtons } from "#src/screens/endings/end-job-buttons";
import { EndedCard } from "#src/screens/endings/ended-card";
import { ExtraWork } from "#src/screens/extras/extra-work";
import { PaymentStanding } from "#src/screens/payment/payment-standing";
import { MapCard } from "#src/screens/places/map-card";
import { AcceptedQuote } from "#src/screens/quotes/accepted-quote";
import { baseMarker, truckMarker } from "#src/screens/request/markers";
import { RequestFacts } from "#src/screens/request/request-facts";
import { RequestPage } from "#src/screens/request/request-page";
import { SupportRow } from "#src/screens/support/support-row";
import { openDirections } from "#src/services/directions";

import { JobRecords } from "./job-records.js";
import { NextStepButton } from "./next-step-button.js";

export function JobDetailScreen({ query }) {
  const request = query.data;
  const { provider } = useUser();
  const isOnTheWay = isAwaitingArrival(request.status);

  return (
    <RequestPage
      query={query}
      subtitle={dotted(request.trucker.display_name, request.trucker.truck_unit)}
      footer={
        isRunning(request.status) && <NextStepButton key={request.status} request={request} />
      }
    >
      {isOnTheWay && (
        <MapCard
          markers={[baseMarker(provider), truckMarker(request)]}
          badge={{ title: formatMoment(request.promised_at), caption: "promised arrival" }}
          height={220}
        />
      )}
      <Timeline timeline={request.timeline} />
      <EndedCard request={request} />
      <TruckCard request={request} />
      <PaymentStanding request={request} />
      <ExtraWork request={request} />
      <JobRecords request={request} />
      <SectionTitle title="The job">
        <UrgencyPill request={request} />
      </SectionTitle>
      <RequestFacts request={request} withPlace={!isRunning(request.status)} />
      <AcceptedQuote request={request} />
      {!isOnTheWay && <MapCard markers={[truckMarker(request)]} height={150} />}
      <EndJobButtons request={request} />
      <SupportRow jobNumber={request.number} />
    </RequestPage>
  );
}

function TruckCard({ request }) {
  const isNarrow = useIsNarrow();
  const { headline, detail } = describePlace(request);
  const { display_name, phone, truck_unit } = request.trucker;
  const contactButtons = <ContactButtons request={request} name={display_name} phone={phone} />;

  if (!isRunning(request.status)) {
    return (
      <Panel>
        <Summary title={display_name} caption={truck_unit} lines={2}>
          {contactButtons}
        </Summary>
      </Panel>
    );
  }
  return (
    <Panel leading>
      <Summary title={headline} caption={detail} />
      <Row gap="xs">
        <Button
          label="Directions"
          icon={!isNarrow && "navigation"}
          variant="secondary"
          size="compact"
          grow
          onPress={() => openDirections(request)}
        />
        {contactButtons}
      </Row>
    </Panel>
  );
}
