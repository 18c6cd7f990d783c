import { router } from "expo-router";
import { memo } from "react";

import { BrandHeader, SectionTitle } from "#src/components/header";
import { QueryList } from "#src/components/query-list";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { Text } from "#src/components/text";
import { countOf, formatMiles } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";
import { useLeads } from "#src/hooks/use-requests";
import { PassedNotice } from "#src/screens/inquiries/passed-notice";
import { PushPrompt } from "#src/screens/notifications/push-prompt";
import { MapCard } from "#src/screens/places/map-card";
import { baseMarker } from "#src/screens/request/markers";
import { AvailabilityButton } from "#src/screens/settings/availability-button";
import { SupportRow } from "#src/screens/support/support-row";
import { SuspensionCard } from "#src/screens/support/suspension-card";

import { LeadCard } from "./lead-card.js";

// More than these would bury a map of this size.
const MAX_MARKERS = 8;

const openLead = (lead) => router.push(`/request/${lead.id}`);

const leadMarker = (lead) => ({
  id: lead.id,
  lat: lead.lat,
  lng: lead.lng,
  icon: lead.service_icon,
  tone: lead.urgency === "emergency" ? "amber" : "violet",
  label: `On the map: ${lead.service_label}`,
  onPress: () => openLead(lead),
});

export const LeadsScreen = memo(function LeadsScreen() {
  const { provider, suspension } = useUser();
  if (!suspension) return <LeadList provider={provider} />;
  return (
    <Screen header={<BrandHeader subtitle={provider.business_name} />}>
      <SuspensionCard />
      <SupportRow />
    </Screen>
  );
});

function LeadList({ provider }) {
  const query = useLeads();
  const now = useNow();
  const { items: leads = [], total } = query.data ?? {};

  return (
    <Screen
      scroll={false}
      header={
        <BrandHeader subtitle={provider.business_name}>
          <AvailabilityButton />
        </BrandHeader>
      }
    >
      <QueryList
        query={query}
        items={leads}
        renderItem={(lead) => <LeadCard lead={lead} now={now} onOpen={openLead} />}
        header={
          <>
            <MapCard
              markers={[baseMarker(provider), ...leads.slice(0, MAX_MARKERS).map(leadMarker)]}
              circle={{
                lat: provider.base_lat,
                lng: provider.base_lng,
                miles: provider.radius_miles,
              }}
              badge={{ title: formatMiles(provider.radius_miles), caption: "service radius" }}
              height={170}
            />
            <PassedNotice />
            <PushPrompt />
            {total > 0 && (
              <SectionTitle title={countOf(total, "lead")}>
                <Text variant="caption">Emergencies first, then nearest</Text>
              </SectionTitle>
            )}
          </>
        }
        empty={provider.available ? <NoLeads /> : <OffDuty />}
      />
    </Screen>
  );
}

const NoLeads = () => (
  <EmptyState
    icon="radar"
    title="No leads in your area right now"
    message="New ones show up here at once. You can widen your area in Settings."
  />
);

const OffDuty = () => (
  <EmptyState
    icon="power"
    tone="muted"
    title="You're not taking leads"
    message="Switch to Available to see the trucks that need you."
  />
);
