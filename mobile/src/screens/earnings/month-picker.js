import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Sheet } from "#src/components/sheet";
import { Field } from "#src/components/text-field";
import { space } from "#src/design/tokens";

import { monthAndYear, monthName, monthsBack, shortMonthName, yearOf } from "./months.js";

export function MonthPicker({ month, first, last, onPick }) {
  const [isOpen, setOpen] = useState(false);
  const months = monthsBack(last, first);

  function pick(picked) {
    setOpen(false);
    onPick(picked);
  }

  return (
    <>
      <Button
        label={shortMonthName(month)}
        spokenLabel={`Month, ${monthAndYear(month)}`}
        icon="chevron-down"
        variant="secondary"
        size="compact"
        style={styles.button}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Choose a month" onClose={() => setOpen(false)}>
          {[...new Set(months.map(yearOf))].map((year) => (
            <Field key={year} label={year}>
              <ChipGroup label={year}>
                {months
                  .filter((each) => yearOf(each) === year)
                  .map((each) => (
                    <Chip
                      key={each}
                      label={monthName(each)}
                      grow={false}
                      spokenLabel={monthAndYear(each)}
                      selected={each === month}
                      onPress={() => pick(each)}
                    />
                  ))}
              </ChipGroup>
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row-reverse", gap: space.xxs, paddingHorizontal: space.sm },
});
