import { formatMinutes, MINUTE } from "@fourways/domain/time";
import { useState } from "react";

import { Icon, IconBadge } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Radar } from "#src/components/radar";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { useIsNarrow } from "#src/design/breakpoints";
import { countOf } from "#src/design/format";
import { space, touch } from "#src/design/tokens";
import { useNow } from "#src/hooks/use-now";
import { PhotoThumb } from "#src/screens/photos/photo-thumb";

import { TrianglesSheet } from "./triangles-sheet.js";

const TRIANGLES = "Set out your triangles";
const LINK_STYLE = { minHeight: touch.min, justifyContent: "center" };

export function WaitingCard({ request, isCompact }) {
  const [showsTriangles, setShowsTriangles] = useState(false);
  const minutesLeft = Math.max(1, Math.floor((new Date(request.expires_at) - useNow()) / MINUTE));
  const isOnRoad = request.urgency === "emergency" && request.answers.road_position !== "lot";

  // A provider who came on duty later was not notified, but can still have quoted or asked.
  const reached = Math.max(
    request.providers_notified,
    new Set(request.quotes.map((quote) => quote.provider_id)).size,
    ...request.inquiries.map((inquiry) => inquiry.asker_count),
  );
  const title = reached
    ? `${countOf(reached, "provider")} notified`
    : "No providers cover this spot yet";
  const timeLeft = `Open for ${formatMinutes(minutesLeft)} more`;
  const showsPhoto = !useIsNarrow() && reached > 0 && request.photos.length > 0;
  const sheet = showsTriangles && (
    <TrianglesSheet title={TRIANGLES} onClose={() => setShowsTriangles(false)} />
  );

  if (isCompact) {
    return (
      <>
        <Row gap="xs" justify="space-between" wrap>
          <Row gap="xs">
            <Icon name="radar" tone="accent" size={18} />
            <Text variant="caption">{title}</Text>
          </Row>
          {isOnRoad && (
            <Tap label={TRIANGLES} onPress={() => setShowsTriangles(true)} style={LINK_STYLE}>
              <Text variant="caption" weight="semibold" tone="amber">
                {TRIANGLES} ›
              </Text>
            </Tap>
          )}
        </Row>
        {sheet}
      </>
    );
  }

  return (
    <>
      <Panel
        tone={reached ? undefined : "amber"}
        style={{ padding: space.sm }}
        {...(isOnRoad && {
          label: `${title}. ${timeLeft}. ${TRIANGLES}`,
          onPress: () => setShowsTriangles(true),
        })}
      >
        <Row>
          {reached ? <Radar /> : <IconBadge name="triangle-alert" tone="amber" />}
          <Column gap="xxs" grow>
            <Text variant="heading">{title}</Text>
            {!reached && (
              <Text variant="caption" tone="soft">
                Any provider who comes on duty will see it. Try your dispatcher too.
              </Text>
            )}
            <Text variant="caption">{timeLeft}</Text>
            {isOnRoad && (
              <Text variant="caption" tone="amber">
                {TRIANGLES} ›
              </Text>
            )}
          </Column>
          {showsPhoto && <PhotoThumb photo={request.photos[0]} size={54} />}
        </Row>
      </Panel>
      {sheet}
    </>
  );
}
