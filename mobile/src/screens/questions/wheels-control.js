import { AXLES, WHEELS } from "@fourways/domain/service-types/kinds/wheels";
import { readBack } from "@fourways/domain/service-types/read-back";
import { capitalize } from "@fourways/domain/service-types/words";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "#src/components/chip";
import { Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { FieldError } from "#src/components/text-field";
import { space } from "#src/design/tokens";

import { toggled } from "./choice-controls.js";
import { RIG, RigDrawing } from "./rig-drawing.js";

// A tire is too small for a gloved thumb, so the targets are the ten axle ends, in the drawing's rows.
const ROWS = ["right", "left"].map((side) => ({
  side,
  ends: AXLES.map((axle) => ({
    name: `${capitalize(axle.name)}, ${side}`,
    wheels: WHEELS.filter((wheel) => wheel.axle === axle && wheel.side === side),
  })),
}));

export function WheelsControl({ state, hideTitle }) {
  const { question, title, answer: picked = [], error, onChange } = state;
  const [tapped, setTapped] = useState(null);
  const hasPick = (end) => end.wheels.some(({ id }) => picked.includes(id));
  const current = tapped ?? ROWS.flatMap((row) => row.ends).find(hasPick);
  const { value, brief } = readBack(question, picked);

  /** A bare end gets its outer tire, another end gets the chips, and the current one is cleared. */
  function tap(end) {
    const isClearing = hasPick(end) && (end === current || end.wheels.length === 1);
    setTapped(isClearing ? null : end);
    if (isClearing) onChange(picked.filter((id) => !end.wheels.some((wheel) => wheel.id === id)));
    else if (!hasPick(end)) onChange([...picked, end.wheels[0].id]);
  }

  return (
    <Panel role="group" aria-label={title} style={styles.panel}>
      <Row align="flex-start">
        {!hideTitle && <Text tone="soft">{title}</Text>}
        <Text
          aria-live="polite"
          weight="semibold"
          tone={value ? "text" : "muted"}
          align="right"
          grow
        >
          {(picked.length > 1 ? brief : value) || "Tap a wheel"}
        </Text>
      </Row>
      <View style={styles.rig}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <RigDrawing picked={picked} />
        </View>
        {ROWS.map(({ side, ends }) => (
          <Row key={side} gap="none" align="stretch" grow>
            {ends.map((end) => (
              <Tap
                key={end.name}
                role="checkbox"
                label={end.name}
                aria-checked={hasPick(end)}
                onPress={() => tap(end)}
                style={styles.end}
              />
            ))}
          </Row>
        ))}
      </View>
      {current?.wheels.length > 1 && (
        <ChipGroup label={`Tires at ${current.name}`}>
          <Text variant="label" tone="soft" grow>
            {current.name}
          </Text>
          {current.wheels.map(({ id, dual }) => (
            <Chip
              key={dual}
              role="checkbox"
              label={capitalize(dual)}
              grow={false}
              selected={picked.includes(id)}
              onPress={() => {
                setTapped(current);
                onChange(toggled(picked, id));
              }}
            />
          ))}
        </ChipGroup>
      )}
      <FieldError message={error} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xxs, padding: space.sm },
  rig: {
    width: "100%",
    maxWidth: 1.5 * RIG.width,
    aspectRatio: RIG.width / RIG.height,
    alignSelf: "center",
  },
  end: { flex: 1 },
});
