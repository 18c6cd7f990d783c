import { useImperativeHandle, useRef, useState } from "react";
import { useController } from "react-hook-form";

import { Chip, ChipGroup } from "#src/components/chip";
import { Field, TextField } from "#src/components/text-field";
import { formatMoment } from "#src/design/format";

const USUAL_MINUTES = ["20", "35", "60", "90"];
const LABEL = "Arrival in minutes";

export function ArrivalField({ control, scheduledFor, scrollRef }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "eta_minutes" });
  const [choseOther, setChoseOther] = useState(false);
  const isOther = choseOther || !["", ...USUAL_MINUTES].includes(value);

  // The form focuses its first field at fault, which for chips means scrolling them into view.
  const top = useRef(0);
  useImperativeHandle(
    ref,
    () => ({ focus: () => scrollRef.current.scrollTo({ y: top.current }) }),
    [scrollRef],
  );

  function choose(minutes) {
    setChoseOther(false);
    onChange(minutes);
  }

  return (
    <Field
      onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}
      label={LABEL}
      hint={
        scheduledFor &&
        `The driver asked for ${formatMoment(scheduledFor)}. Pick how much notice you need.`
      }
      error={fieldState.error?.message}
    >
      <ChipGroup label={LABEL}>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={minutes}
            spokenLabel={`${minutes} minutes`}
            selected={!isOther && value === minutes}
            onPress={() => choose(minutes)}
          />
        ))}
        <Chip
          label="Other"
          spokenLabel="Other arrival time"
          selected={isOther}
          onPress={() => setChoseOther(true)}
        />
      </ChipGroup>
      {isOther && (
        <TextField
          label="Minutes"
          hideLabel
          placeholder="Minutes, like 45"
          inputMode="numeric"
          autoFocus={choseOther}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
