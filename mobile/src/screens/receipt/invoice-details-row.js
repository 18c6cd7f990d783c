import { invoiceDetailsSchema } from "@fourways/domain/schemas/invoices";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { Sheet } from "#src/components/sheet";
import { QueryFallback } from "#src/components/states";
import { useInvoiceDetails, useSaveInvoiceDetails } from "#src/hooks/use-receipt";

import { DetailsSheet } from "./details-sheet.js";

const TITLE = "Invoice details";

const FIELDS = {
  legal_name: { label: "Legal name", autoCapitalize: "words", autoComplete: "organization" },
  street_address: {
    label: "Street address",
    hint: "With the city, state and ZIP",
    autoCapitalize: "words",
    autoComplete: "street-address",
  },
  tax_number: { label: "Tax or permit number (optional)", autoCapitalize: "characters" },
};

/** A provider's row in Settings. */
export function InvoiceDetailsRow() {
  const [isOpen, setOpen] = useState(false);
  const query = useInvoiceDetails();
  const save = useSaveInvoiceDetails();
  const sheetProps = { title: TITLE, onClose: () => setOpen(false) };

  return (
    <>
      <ListRow
        icon="receipt-text"
        iconTone="violet"
        title={TITLE}
        caption={query.data?.legal_name ?? "Your legal name and address on receipts"}
        onPress={() => setOpen(true)}
      />
      {isOpen && !query.data && (
        <Sheet {...sheetProps}>
          <QueryFallback query={query} />
        </Sheet>
      )}
      {isOpen && query.data && (
        <DetailsSheet
          {...sheetProps}
          footnote="Customers see these on your receipts from now on. Don't enter a Social Security number."
          schema={invoiceDetailsSchema}
          fields={FIELDS}
          values={query.data}
          draftKey="invoice-details"
          mutation={save}
        />
      )}
    </>
  );
}
