import { useState } from "react";
import { useController } from "react-hook-form";

import { Chip, ChipGroup } from "#src/components/chip";
import { Field, TextField } from "#src/components/text-field";

const USUAL_MINUTES = ["20", "35", "60", "90"];
const LABEL = "Arrival in minutes";

export function ArrivalField({ control }) {
  const { field, fieldState } = useController({ control, name: "eta_minutes" });
  const [choseOther, setChoseOther] = useState(false);
  const isOther = choseOther || !["", ...USUAL_MINUTES].includes(field.value);

  function choose(minutes) {
    setChoseOther(false);
    field.onChange(minutes);
  }

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <ChipGroup label={LABEL}>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={minutes}
            spokenLabel={`${minutes} minutes`}
            selected={!isOther && field.value === minutes}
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
          value={field.value}
          onChangeText={field.onChange}
        />
      )}
    </Field>
  );
}
