import { Column } from "#src/components/layout";
import { Text } from "#src/components/text";
import { space } from "#src/design/tokens";

export const StepIntro = ({ title, children }) => (
  <Column gap="xs" style={{ paddingVertical: space.xs }}>
    <Text role="heading" variant="title">
      {title}
    </Text>
    <Text tone="soft">{children}</Text>
  </Column>
);
