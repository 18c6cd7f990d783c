import { describeTrackRecord } from "@fourways/domain/track-record";

import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { formatRating } from "#src/design/format";

export function TrackRecordLine({ provider }) {
  const isRated = provider.rating_count > 0;
  return (
    <Row gap="xxs">
      {isRated && <Icon name="star" tone="amber" size={14} filled />}
      <Text variant="caption" tone="soft" grow>
        {isRated && (
          <Text variant="caption" weight="semibold" tone="amber">
            {formatRating(provider)}
          </Text>
        )}
        {isRated && " · "}
        {describeTrackRecord(provider)}
      </Text>
    </Row>
  );
}
