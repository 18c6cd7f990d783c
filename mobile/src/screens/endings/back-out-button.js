import { NOTE_LENGTH } from "@fourways/domain/limits";
import { text } from "@fourways/domain/schemas/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { FormField } from "#src/components/text-field";

import { EndingSheet } from "./ending-sheet.js";
import { endingTerms } from "./ending-terms.js";

const COMMON_REASONS = ["Don't have the part", "Truck trouble", "Can't get there", "Unsafe spot"];

const reasonSchema = z.object({ note: text({ ...NOTE_LENGTH, min: 1 }, "Tell the driver why.") });

export function BackOutButton({ request }) {
  const [isAsking, setAsking] = useState(false);
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { note: "" } });
  const note = useWatch({ control: form.control, name: "note" });
  const { label } = endingTerms("back_out", request);

  return (
    <>
      <Button label={label} variant="danger" onPress={() => setAsking(true)} />
      {isAsking && (
        <EndingSheet
          request={request}
          action="back_out"
          form={form}
          onClose={() => setAsking(false)}
        >
          <FormField
            control={form.control}
            name="note"
            label="Reason"
            placeholder="Pick one below, or type it"
          />
          <ChipGroup label="Common reasons">
            {COMMON_REASONS.map((reason) => (
              <Chip
                key={reason}
                label={reason}
                selected={note === reason}
                onPress={() => form.setValue("note", reason, { shouldValidate: true })}
              />
            ))}
          </ChipGroup>
        </EndingSheet>
      )}
    </>
  );
}
