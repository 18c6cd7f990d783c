import { Column, Row } from "#src/components/layout";
import { Stars } from "#src/components/stars";
import { Text } from "#src/components/text";
import { formatDay } from "#src/design/format";

export const Review = ({ rating: { stars, comment, created_at } }) => (
  <Column gap="xs">
    <Row justify="space-between">
      <Stars value={stars} />
      <Text variant="caption">Rated {formatDay(created_at)}</Text>
    </Row>
    {comment && <Text tone="soft">{comment}</Text>}
  </Column>
);
