import { useController } from "react-hook-form";

import { Chip, ChipGroup } from "#src/components/chip";
import { Field } from "#src/components/text-field";

/** Picks one of a service type's `grades`. A second tap takes the pick back. */
export function GradeField({ control, grades }) {
  const { field, fieldState } = useController({ control, name: "grade" });
  return (
    <Field label={grades.label} error={fieldState.error?.message}>
      <ChipGroup label={grades.label}>
        {grades.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === field.value}
            onPress={() => field.onChange(value === field.value ? null : value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
