import { describePlace } from "@fourways/domain/address";
import { formatMoney } from "@fourways/domain/money";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { IconBadge } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { UrgencyPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { dotted, formatAge } from "#src/design/format";
import { PhotoThumb } from "#src/screens/photos/photo-thumb";

import { formatLeadDistance } from "./format-lead-distance.js";

const PICTURE_SIZE = 54;

export const LeadCard = memo(function LeadCard({ lead, now, onOpen }) {
  const [photo] = lead.photos;
  const place = describePlace(lead).short;
  const miles = formatLeadDistance(lead);
  const age = formatAge(lead.created_at, now);
  const quoted = lead.own_quote && `Quoted ${formatMoney(lead.own_quote.price_cents)}`;

  return (
    <Panel
      leading={lead.urgency === "emergency"}
      label={dotted(lead.service_label, lead.urgency, miles, place, lead.summary, age, quoted)}
      onPress={() => onOpen(lead)}
    >
      <Summary
        picture={
          photo ? (
            <PhotoThumb photo={photo} size={PICTURE_SIZE} />
          ) : (
            <IconBadge name={lead.service_icon} size={PICTURE_SIZE} />
          )
        }
        title={lead.service_label}
        caption={place}
        lines={2}
      >
        <Column gap="none" align="flex-end" style={styles.distance}>
          <Text variant={lead.location_approximate ? "label" : "section"} align="right">
            {miles}
          </Text>
          <Text variant="caption">{age}</Text>
        </Column>
      </Summary>
      <Row gap="xs" wrap>
        <UrgencyPill request={lead} />
        {quoted && <Pill label={quoted} icon="check" tone="success" />}
        <Text variant="caption" tone="soft" numberOfLines={2} style={styles.summary}>
          {lead.summary || lead.description}
        </Text>
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({
  // With large text, "About 10 mi" wraps before the service's name does.
  distance: { maxWidth: "33%" },
  summary: { flexGrow: 1, flexBasis: 150 },
});
