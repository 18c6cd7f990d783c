import { formatMoney } from "@fourways/domain/money";
import { formatPhone } from "@fourways/domain/phone";
import { router } from "expo-router";

import { IconButton } from "#src/components/button";
import { Stat } from "#src/components/facts";
import { IconBadge } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { RatingPill } from "#src/components/pill";
import { Text } from "#src/components/text";

const BusinessFacts = ({ provider }) => (
  <>
    <Row gap="xs" align="stretch" wrap>
      <Stat value={provider.service_types.length} label="Services" />
      <Stat value={`${provider.radius_miles} mi`} label="Radius" />
      <Stat
        value={provider.callout_fee_cents ? formatMoney(provider.callout_fee_cents) : "None"}
        label="Callout fee"
      />
    </Row>
    <Footnote icon="map-pin">{provider.base_address}</Footnote>
  </>
);

export const ProfileCard = ({
  user: { display_name, phone, truck_unit, provider, suspension },
}) => (
  <Panel leading={!suspension}>
    <Row>
      <IconBadge name={provider ? "wrench" : "truck"} tone="violet" size={56} />
      <Column gap="xxs" grow>
        <Text variant="section" numberOfLines={2}>
          {display_name}
        </Text>
        <Row gap="xs" wrap>
          <Text variant="caption">{formatPhone(phone)}</Text>
          {provider && <RatingPill provider={provider} />}
        </Row>
        {truck_unit && (
          <Text variant="caption" numberOfLines={2}>
            {truck_unit}
          </Text>
        )}
      </Column>
      <IconButton
        icon="pencil"
        label="Edit profile"
        onPress={() => router.navigate("/edit-profile")}
      />
    </Row>
    {provider && <BusinessFacts provider={provider} />}
  </Panel>
);
