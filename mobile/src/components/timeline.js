import { formatJobClock, getZoneLabel } from "@fourways/domain/job-time";
import { listTimelineSteps, STEP_LABELS } from "@fourways/domain/timeline";
import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "#src/design/breakpoints";
import { currentTimeZone } from "#src/design/time-zone";
import { colors, radius, space, tint } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Row } from "./layout.js";
import { Panel } from "./panel.js";
import { Text } from "./text.js";

export function Timeline({ request: { timeline, time_zone } }) {
  const viewerZone = currentTimeZone();
  const steps = listTimelineSteps(
    timeline.map((step) => ({ ...step, time: formatJobClock(step.at, time_zone, { viewerZone }) })),
  );
  const zoneLabel = getZoneLabel(timeline.at(-1).at, time_zone, viewerZone);
  return (
    <Panel style={styles.panel}>
      <Row role="list" aria-label="Timeline" gap="none" align="flex-start">
        {steps.map((step, index) => (
          <Step key={step.status} {...step} isFirst={index === 0} next={steps[index + 1]} />
        ))}
      </Row>
      {zoneLabel && (
        <Text variant="tiny" weight="medium" tone="muted" align="center">
          Times are {zoneLabel}, where the truck is
        </Text>
      )}
    </Panel>
  );
}

function Step({ status, at, time, state, isFirst, next }) {
  const isLatest = at && !next?.at;
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${STEP_LABELS[status]}, ${time ?? "not yet"}`}
      style={[styles.step, !isNarrow && styles.equalWidth]}
    >
      <Row gap="none" style={styles.rail}>
        <View style={[styles.line, at && styles.travelled, isFirst && styles.absent]} />
        <StepDot state={state} />
        <View style={[styles.line, next?.at && styles.travelled, !next && styles.absent]} />
      </Row>
      <Text
        variant="tiny"
        weight={isLatest ? "bold" : "medium"}
        tone={isLatest ? "text" : "muted"}
        align="center"
        allowFontScaling={false}
      >
        {STEP_LABELS[status]}
      </Text>
      {time && (
        <Text variant="tiny" weight="medium" tone="muted" allowFontScaling={false}>
          {time.split(" ")[0]}
        </Text>
      )}
    </View>
  );
}

export const StepDot = ({ state }) => (
  <View style={[styles.dot, styles[state]]}>
    {state === "current" && <View style={styles.core} />}
    {state === "done" && <Icon name="check" tone="ink" size={14} />}
    {state === "stopped" && <Icon name="x" tone="ink" size={14} />}
  </View>
);

const filled = (tone) => ({ borderColor: colors[tone], backgroundColor: colors[tone] });

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.xxs, paddingTop: 14, paddingBottom: space.xs },
  step: { flexGrow: 1, alignItems: "center" },
  equalWidth: { flexBasis: 0 },
  rail: { alignSelf: "stretch", marginBottom: 6 },
  line: { flex: 1, height: 2, backgroundColor: colors.track },
  travelled: { backgroundColor: colors.accent },
  absent: { opacity: 0 },
  dot: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.track,
    borderRadius: radius.round,
  },
  done: filled("accent"),
  stopped: filled("danger"),
  current: { ...filled("accent"), boxShadow: `0 0 0 4px ${tint("accent", 0.22)}` },
  core: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.ink },
});
