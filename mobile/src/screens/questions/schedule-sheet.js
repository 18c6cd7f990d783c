import { MAX_SCHEDULE_AHEAD } from "@fourways/domain/limits";
import { MINUTE } from "@fourways/domain/time";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Segmented } from "#src/components/segmented";
import { Sheet } from "#src/components/sheet";
import { EmptyState } from "#src/components/states";
import { formatClock, formatDay, formatWeekday, isSameDay } from "#src/design/format";
import { space, touch } from "#src/design/tokens";
import { useNow } from "#src/hooks/use-now";

const SLOT_MINUTES = 30;
const SLOTS_IN_HALF_A_DAY = 24;
const TIME_COLUMNS = 4;
// Time to finish the form, so that the slot is still ahead when it is sent.
const SOONEST = 15 * MINUTE;

const HALVES = [
  { value: 0, label: "AM", tone: "violet" },
  { value: 12, label: "PM", tone: "violet" },
];

// By the wall clock, so a day on which the clocks change still has its usual slots.
const onDay = (day, days, hours = 0, minutes = 0) =>
  new Date(day.getFullYear(), day.getMonth(), day.getDate() + days, hours, minutes);

function daysBetween(first, last) {
  const days = [];
  while (onDay(first, days.length) <= last) days.push(onDay(first, days.length));
  return days;
}

const Grid = ({ label, columns, chips }) => (
  <ChipGroup label={label} gap="none" style={styles.grid}>
    {chips.map((chip, index) => (
      <View key={index} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
        <Chip {...chip} style={styles.chip} />
      </View>
    ))}
  </ChipGroup>
);

/** Offers only what the server takes. `onPick` gets an ISO time, or null for no set time. */
export function ScheduleSheet({ value, onPick, onClose }) {
  const now = useNow();
  const first = new Date(now + SOONEST);
  const last = new Date(now + MAX_SCHEDULE_AHEAD - SOONEST);

  const opensAt = new Date(Math.max(new Date(value ?? 0), +first + SLOT_MINUTES * MINUTE));
  const [day, setDay] = useState(opensAt);
  const [half, setHalf] = useState(opensAt.getHours() < 12 ? 0 : 12);

  const days = daysBetween(first, last).map((each) => ({
    label: isSameDay(each, now) ? "Today" : `${formatWeekday(each)}, ${formatDay(each)}`,
    selected: isSameDay(each, day),
    onPress: () => setDay(each),
  }));
  const times = Array.from({ length: SLOTS_IN_HALF_A_DAY }, (_, index) =>
    onDay(day, 0, half, index * SLOT_MINUTES),
  )
    .filter((time) => time >= first && time <= last)
    .map((time) => ({
      label: formatClock(time).split(" ")[0],
      spokenLabel: formatClock(time),
      selected: time.toISOString() === value,
      onPress: () => onPick(time.toISOString()),
    }));

  return (
    <Sheet
      title="When do you need it?"
      onClose={onClose}
      footer={<Button label="No set time" variant="link" onPress={() => onPick(null)} />}
    >
      <Grid label="Day" columns={3} chips={days} />
      <Segmented label="Half of the day" options={HALVES} value={half} onChange={setHalf} />
      <View style={styles.times}>
        {times.length > 0 ? (
          <Grid label="Time" columns={TIME_COLUMNS} chips={times} />
        ) : (
          <EmptyState
            icon="clock"
            tone="violet"
            title="No times to offer"
            message="Try the other half of the day, or another day."
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.xxs },
  // The height of a full grid, so that the sheet does not resize when the day changes.
  times: { minHeight: (SLOTS_IN_HALF_A_DAY / TIME_COLUMNS) * (touch.min + space.xs) },
  cell: { flexDirection: "row", padding: space.xxs },
  chip: { flex: 1, paddingHorizontal: space.xxs },
});
