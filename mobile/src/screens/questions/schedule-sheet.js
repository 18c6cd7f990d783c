import {
  formatInZone,
  formatJobClock,
  getZoneLabel,
  isSameDayInZone,
} from "@fourways/domain/job-time";
import { listScheduleSlots } from "@fourways/domain/schedule-slots";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Footnote } from "#src/components/notice";
import { Segmented } from "#src/components/segmented";
import { Sheet } from "#src/components/sheet";
import { EmptyState } from "#src/components/states";
import { currentTimeZone } from "#src/design/time-zone";
import { space, touch } from "#src/design/tokens";
import { useNow } from "#src/hooks/use-now";

const SLOTS_IN_HALF_A_DAY = 24;
const TIME_COLUMNS = 4;

const HALVES = [
  { value: "AM", label: "AM", tone: "violet" },
  { value: "PM", label: "PM", tone: "violet" },
];

const Grid = ({ label, columns, chips }) => (
  <ChipGroup label={label} gap="none" style={styles.grid}>
    {chips.map((chip, index) => (
      <View key={index} style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
        <Chip {...chip} style={styles.chip} />
      </View>
    ))}
  </ChipGroup>
);

/**
 * Offers the times that the server takes, as a clock in `timeZone` reads them. `onPick` gets an ISO
 * time, or null for no set time.
 */
export function ScheduleSheet({ value, timeZone, onPick, onClose }) {
  const now = useNow();
  const slots = useMemo(() => listScheduleSlots(now, timeZone), [now, timeZone]);
  const initialSlot = slots.find(({ time }) => time === value) ?? slots[0];
  const [date, setDate] = useState(initialSlot.date);
  const [half, setHalf] = useState(initialSlot.meridiem);
  const viewerZone = currentTimeZone();

  const days = slots
    .filter((slot, index) => slot.date !== slots[index - 1]?.date)
    .map((slot) => ({
      label: isSameDayInZone(slot.time, now, timeZone)
        ? "Today"
        : formatInZone(slot.time, timeZone, "weekdayAndDay"),
      selected: slot.date === date,
      onPress: () => setDate(slot.date),
    }));
  const daySlots = slots.filter((slot) => slot.date === date);
  const times = daySlots
    .filter(({ meridiem }) => meridiem === half)
    .map(({ time, clock, isAmbiguous }) => ({
      label: isAmbiguous ? `${clock} ${getZoneLabel(time, timeZone)}` : clock,
      spokenLabel: formatJobClock(time, timeZone, isAmbiguous ? {} : { viewerZone }),
      selected: time === value,
      onPress: () => onPick(time),
    }));
  const zoneLabel = getZoneLabel(daySlots.at(-1)?.time ?? now, timeZone, viewerZone);

  return (
    <Sheet
      title="When do you need it?"
      onClose={onClose}
      footer={<Button label="No set time" variant="link" onPress={() => onPick(null)} />}
    >
      {zoneLabel && (
        <Footnote icon="clock" tone="violet">
          Times are {zoneLabel}, where the truck is.
        </Footnote>
      )}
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
