import { describePlace } from "@fourways/domain/address";
import { ROUGH_RADIUS_MILES } from "@fourways/domain/rough-place";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Column, Divider, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { radius, space } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { MapCard } from "#src/screens/places/map-card";
import { baseMarker, truckMarker } from "#src/screens/request/markers";

import { formatLeadDistance } from "./format-lead-distance.js";

// Wide enough that the circle fits inside the margin that the frame leaves around its center.
const ROUGH_MILES_ACROSS = 26;
// Fitting a more distant base would shrink the circle to a dot, which reads as a pin.
const MAX_ROUGH_BASE_MILES = 10;

const describeRoughLead = ({ lat, lng, address, distance_miles }, provider) => ({
  headline: address,
  detail: "Exact spot once you win the job",
  map: {
    markers: distance_miles <= MAX_ROUGH_BASE_MILES ? [baseMarker(provider)] : [],
    circle: { lat, lng, miles: ROUGH_RADIUS_MILES, isRough: true },
    milesAcross: ROUGH_MILES_ACROSS,
    badge: { title: "Rough area" },
  },
});

const describeExactLead = (request, provider) => ({
  ...describePlace(request),
  map: {
    markers: [baseMarker(provider), truckMarker(request)],
    badge: { title: formatLeadDistance(request), caption: "in a straight line" },
  },
});

/** A card with the lead's map and place. `children` follow them inside it. */
export function LeadPlace({ request, children }) {
  const { provider } = useUser();
  const describeLead = request.location_rough ? describeRoughLead : describeExactLead;
  const { headline, detail, map } = describeLead(request, provider);

  return (
    <Panel style={styles.card}>
      <MapCard {...map} height={130} style={styles.map} />
      <Column gap="xs" style={styles.body}>
        <Row gap="xs" wrap>
          <Column gap="none" style={styles.place}>
            <Text variant="heading">{headline}</Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </Column>
          {request.location_rough && (
            <Button
              label="Get verified ›"
              spokenLabel="Get verified"
              variant="link"
              onPress={() => router.push("/verification")}
            />
          )}
        </Row>
        {children && <Divider />}
        {children}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.leading },
  map: { borderWidth: 0, borderBottomWidth: 1, borderRadius: 0 },
  body: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
