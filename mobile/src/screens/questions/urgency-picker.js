import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { Segmented } from "#src/components/segmented";
import { Field } from "#src/components/text-field";
import { formatClock, formatDay, formatWeekday } from "#src/design/format";

import { ScheduleSheet } from "./schedule-sheet.js";

const URGENCIES = [
  { value: "emergency", label: "Emergency", icon: "siren", tone: "amber" },
  { value: "scheduled", label: "Scheduled", icon: "calendar", tone: "violet" },
];

const spell = (time) => `${formatWeekday(time)}, ${formatDay(time)} at ${formatClock(time)}`;

export function UrgencyPicker({ draft: { urgency, scheduled_for }, update, error }) {
  const [isPicking, setPicking] = useState(false);

  function pick(time) {
    update({ scheduled_for: time });
    setPicking(false);
  }

  return (
    <>
      <Segmented
        label="Urgency"
        options={URGENCIES}
        value={urgency}
        onChange={(value) => update({ urgency: value })}
      />
      {urgency === "scheduled" && (
        <Field error={error}>
          <ListRow
            icon="clock"
            iconTone="violet"
            title={scheduled_for ? spell(scheduled_for) : "Pick a day and time"}
            caption={scheduled_for ? "Tap to change" : "Or leave it to the provider"}
            onPress={() => setPicking(true)}
          />
        </Field>
      )}
      {isPicking && (
        <ScheduleSheet value={scheduled_for} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
