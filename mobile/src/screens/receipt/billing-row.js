import { BILLING_LABELS, billingSchema } from "@fourways/domain/schemas/invoices";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { useSaveBilling } from "#src/hooks/use-receipt";

import { DetailsSheet } from "./details-sheet.js";

const FIELDS = Object.fromEntries(
  Object.entries(BILLING_LABELS).map(([name, label]) => [
    name,
    { label, autoCapitalize: name === "company" ? "words" : "characters" },
  ]),
);

export function BillingRow({ requestId, billing }) {
  const [isOpen, setOpen] = useState(false);
  const save = useSaveBilling(requestId);
  return (
    <>
      <ListRow
        icon="building-2"
        iconTone="violet"
        title="Billing details"
        caption="Company, PO number, unit and VIN"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DetailsSheet
          title="Billing details"
          footnote="Each is optional, and prints on this receipt and its PDF."
          schema={billingSchema}
          fields={FIELDS}
          values={billing}
          draftKey={`billing/${requestId}`}
          mutation={save}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
