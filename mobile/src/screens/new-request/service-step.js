import { StyleSheet, View } from "react-native";

import { Icon, IconBadge } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { space, touch } from "#src/design/tokens";
import { useServiceTypes } from "#src/hooks/use-service-types";
import { chooseService } from "#src/screens/questions/draft-changes";
import { dial } from "#src/services/dialer";

import { StepScreen } from "./step-screen.js";

export function ServiceStep({ draft, update, onNext, errors }) {
  const types = useServiceTypes({ refresh: true }).filter((type) => type.active);

  function choose(type) {
    update((current) => chooseService(current, type));
    onNext();
  }

  return (
    <StepScreen title="What do you need?" footer={<EmergencyCall />}>
      {errors.service_type && (
        <Notice tone="danger" icon="circle-alert" message={errors.service_type} />
      )}
      <Row gap="none" align="stretch" wrap style={styles.grid}>
        {types.map((type) => (
          <View key={type.code} style={styles.cell}>
            <Panel
              label={type.label}
              accessibilityHint={type.hint}
              selected={type.code === draft.service_type}
              onPress={() => choose(type)}
              style={styles.card}
            >
              <IconBadge name={type.icon} size={touch.min} />
              <Column gap="none">
                <Text variant="heading">{type.label}</Text>
                <Text variant="caption">{type.hint}</Text>
              </Column>
            </Panel>
          </View>
        ))}
      </Row>
    </StepScreen>
  );
}

const EmergencyCall = () => (
  <Panel label="Injury, fire or a spill? Call 911" onPress={() => dial("911")} style={styles.call}>
    <Icon name="phone-call" tone="danger" />
    <Text tone="soft" grow>
      Injury, fire or a spill?
    </Text>
    <Text weight="semibold" tone="danger">
      Call 911
    </Text>
  </Panel>
);

const styles = StyleSheet.create({
  grid: { margin: -space.sm / 2 },
  cell: { width: "50%", padding: space.sm / 2 },
  card: { flexGrow: 1, minHeight: 144, justifyContent: "space-between", padding: 14 },
  call: { flexDirection: "row", alignItems: "center", minHeight: touch.min, padding: space.sm },
});
