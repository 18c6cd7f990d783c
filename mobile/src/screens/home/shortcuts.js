import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space } from "#src/design/tokens";
import { useServiceTypes } from "#src/hooks/use-service-types";

export function Shortcuts({ onSelect }) {
  const types = useServiceTypes()
    .filter(({ active, shortcut }) => active && shortcut != null)
    .sort((a, b) => a.shortcut - b.shortcut);

  return (
    <Row gap="xs" align="stretch" wrap>
      {types.map(({ code, icon, short_label }) => (
        <Tap key={code} label={short_label} onPress={() => onSelect(code)} style={styles.tile}>
          <Icon name={icon} tone="accent" size={22} />
          <Text variant="caption" weight="semibold" tone="text">
            {short_label}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    gap: space.xxs,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
});
