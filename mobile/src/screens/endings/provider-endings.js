import { canTake } from "@fourways/domain/lifecycle";
import { NOTE_LENGTH } from "@fourways/domain/limits";
import { text } from "@fourways/domain/schemas/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Disclosure } from "#src/components/disclosure";
import { Row } from "#src/components/layout";
import { FormField } from "#src/components/text-field";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { useNow } from "#src/hooks/use-now";

import { EndingSheet } from "./ending-sheet.js";
import { getEndingTerms } from "./ending-terms.js";

const PROVIDER_ENDINGS = ["truck_gone", "cannot_repair", "back_out"];
// The endings that are listed here need a reason.
const COMMON_REASONS = {
  cannot_repair: ["Needs a tow", "Needs a shop", "Not as described", "Unsafe spot"],
  back_out: ["Don't have the part", "Truck trouble", "Can't get there", "Unsafe spot"],
};

const reasonSchema = z.object({ note: text({ ...NOTE_LENGTH, min: 1 }, "Tell the driver why.") });

function ReasonField({ form, reasons }) {
  const note = useWatch({ control: form.control, name: "note" });
  return (
    <>
      <FormField
        control={form.control}
        name="note"
        label="Reason"
        placeholder="Pick one below, or type it"
      />
      <ChipGroup label="Common reasons">
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={note === reason}
            onPress={() => form.setValue("note", reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </>
  );
}

function EndingButton({ request, action, now }) {
  const [isAsking, setAsking] = useState(false);
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { note: "" } });
  useFormDraft(`ending/${request.id}/${action}`, form);
  const reasons = COMMON_REASONS[action];

  return (
    <>
      <Button
        label={getEndingTerms(action, request, now).label}
        variant={action === "back_out" ? "danger" : "secondary"}
        size="compact"
        style={{ flexGrow: 1 }}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <EndingSheet
          request={request}
          action={action}
          now={now}
          form={reasons && form}
          onClose={() => setAsking(false)}
        >
          {reasons && <ReasonField form={form} reasons={reasons} />}
        </EndingSheet>
      )}
    </>
  );
}

/** The ways in which the provider can end the job now, each behind a sheet with what it pays. */
export function ProviderEndings({ request }) {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  const actions = PROVIDER_ENDINGS.filter((action) => canTake(action, request));
  if (actions.length === 0) return null;

  const buttons = (
    <Row wrap>
      {actions.map((action) => (
        <EndingButton key={action} request={request} action={action} now={now} />
      ))}
    </Row>
  );
  if (actions.length === 1) return buttons;
  return (
    <Disclosure label="Can't finish?" isOpen={isOpen} onChange={setOpen}>
      {buttons}
    </Disclosure>
  );
}
