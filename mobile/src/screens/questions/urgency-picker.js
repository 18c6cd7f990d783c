import { formatInZone, formatJobClock } from "@fourways/domain/job-time";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { Segmented } from "#src/components/segmented";
import { Field } from "#src/components/text-field";
import { currentTimeZone } from "#src/design/time-zone";
import { useDraftTimeZone } from "#src/hooks/use-time-zone";

import { ScheduleSheet } from "./schedule-sheet.js";

const URGENCIES = [
  { value: "emergency", label: "Emergency", icon: "siren", tone: "amber" },
  { value: "scheduled", label: "Scheduled", icon: "calendar", tone: "violet" },
];

function formatSchedule(time, timeZone) {
  const clock = formatJobClock(time, timeZone, { viewerZone: currentTimeZone() });
  return `${formatInZone(time, timeZone, "weekdayAndDay")} at ${clock}`;
}

export function UrgencyPicker({ draft, update, error }) {
  const { urgency, scheduled_for } = draft;
  const timeZone = useDraftTimeZone(draft);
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
            title={scheduled_for ? formatSchedule(scheduled_for, timeZone) : "Pick a day and time"}
            caption={scheduled_for ? "Tap to change" : "Or leave it to the provider"}
            onPress={() => setPicking(true)}
          />
        </Field>
      )}
      {isPicking && (
        <ScheduleSheet
          value={scheduled_for}
          timeZone={timeZone}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
