import { hasPassed } from "@fourways/domain/time";
import { useImperativeHandle, useRef, useState } from "react";
import { useController } from "react-hook-form";

import { Chip, ChipGroup } from "#src/components/chip";
import { Field, TextField } from "#src/components/text-field";
import { formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";

const USUAL_MINUTES = ["20", "35", "60", "90"];

function describeSchedule(request, now) {
  const asked = `The driver asked for ${formatJobMoment(request.scheduled_for, request, now)}`;
  return hasPassed(request.scheduled_for, now)
    ? `${asked}, which has passed. Pick how soon you can be there.`
    : `${asked}. Pick how much notice you need.`;
}

/** The `eta_minutes` of a form. With a `request`, its hint gives the time that was scheduled. */
export function ArrivalField({
  control,
  request,
  scrollRef,
  label = "Arrival in minutes",
  choices = USUAL_MINUTES,
}) {
  const now = useNow();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "eta_minutes" });
  const [choseOther, setChoseOther] = useState(false);
  const isOther = choseOther || !["", ...choices].includes(value);

  // The form focuses its first field at fault, which for chips means scrolling them into view.
  const top = useRef(0);
  useImperativeHandle(
    ref,
    () => ({ focus: () => scrollRef?.current.scrollTo({ y: top.current }) }),
    [scrollRef],
  );

  function choose(minutes) {
    setChoseOther(false);
    onChange(minutes);
  }

  // The field has to stay open when its text passes through one of the usual values.
  function typeMinutes(text) {
    setChoseOther(true);
    onChange(text);
  }

  return (
    <Field
      onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}
      label={label}
      hint={request?.scheduled_for && describeSchedule(request, now)}
      error={fieldState.error?.message}
    >
      <ChipGroup label={label}>
        {choices.map((minutes) => (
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
          onChangeText={typeMinutes}
        />
      )}
    </Field>
  );
}
