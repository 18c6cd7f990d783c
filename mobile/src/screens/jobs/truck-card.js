import { describePlace } from "@fourways/domain/address";
import { getMinutesLate, getNoShowTime } from "@fourways/domain/endings";
import { isAwaitingArrival, isRunning } from "@fourways/domain/lifecycle";
import { ETA_MINUTES } from "@fourways/domain/limits";
import { after, formatMinutes, hasPassed, MINUTE } from "@fourways/domain/time";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Column, Divider, Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { useIsNarrow } from "#src/design/breakpoints";
import { dotted, formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";
import { ContactButtons } from "#src/screens/chat/contact-buttons";
import { describeExpectedArrival } from "#src/screens/request/describe-expected-arrival";
import { getLeadingCard } from "#src/screens/request/leading-card";
import { openDirections } from "#src/services/directions";

import { UpdateArrivalSheet } from "./update-arrival-sheet.js";

/** A tow's destination once the provider is on site, and null for any other job. */
export const getDropOff = ({ status, answers: { destination } }) =>
  status === "on_site" && destination?.address ? destination : null;

/** Where the provider drives next: to the truck, and from there to a tow's drop-off. */
function getNextStop(request) {
  const destination = getDropOff(request);
  if (destination) {
    return {
      point: destination,
      headline: destination.address,
      detail: dotted(
        "Drop-off",
        destination.location_approximate && "Approximate",
        `${destination.miles} mi in a straight line`,
      ),
      spokenLabel: "Directions to the drop-off",
    };
  }
  return { point: request, ...describePlace(request) };
}

function describeFreeExit(request, now) {
  const freeTime = getNoShowTime(request);
  if (request.status === "assigned" || hasPassed(freeTime, now)) {
    return "The driver can cancel free.";
  }
  return `The driver can cancel free at ${formatJobMoment(freeTime, request, now)}.`;
}

function ArrivalTimes({ request }) {
  const [isUpdating, setUpdating] = useState(false);
  const now = useNow();
  const { expected, promised } = describeExpectedArrival(request, now);
  const minutesLate = getMinutesLate(request, now);
  const isWithinEtaLimit = hasPassed(request.promised_at, after(now, ETA_MINUTES.max * MINUTE));

  return (
    <>
      <Divider />
      <Row wrap>
        <Column gap="none" style={styles.times}>
          <Text variant="heading">{expected}</Text>
          <Text variant="caption">{promised}</Text>
        </Column>
        {isWithinEtaLimit && (
          <Button
            label="Update arrival"
            variant="secondary"
            size="compact"
            style={styles.update}
            onPress={() => setUpdating(true)}
          />
        )}
      </Row>
      {minutesLate > 0 && (
        <Text variant="caption" tone="soft">
          <Text variant="caption" weight="semibold" tone="amber">
            {formatMinutes(minutesLate)} late.
          </Text>{" "}
          {describeFreeExit(request, now)}
        </Text>
      )}
      {isUpdating && (
        <UpdateArrivalSheet request={request} now={now} onClose={() => setUpdating(false)} />
      )}
    </>
  );
}

/** How the provider gets to the trucker: by road while the job runs, and by phone or chat. */
export function TruckCard({ request }) {
  const isNarrow = useIsNarrow();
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

  const { point, headline, detail, spokenLabel } = getNextStop(request);
  const isAwaited = isAwaitingArrival(request.status);
  return (
    <Panel leading={isAwaited && getLeadingCard(request, "provider") === "status"}>
      <Summary title={headline} caption={detail} />
      <Row gap="xs">
        <Button
          label="Directions"
          spokenLabel={spokenLabel}
          icon={!isNarrow && "navigation"}
          variant="secondary"
          size="compact"
          grow
          onPress={() => openDirections(point)}
        />
        {contactButtons}
      </Row>
      {isAwaited && <ArrivalTimes request={request} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The times take the spare width until the button wraps, and then the button takes its line.
  times: { flexGrow: 100, flexShrink: 1 },
  update: { flexGrow: 1 },
});
