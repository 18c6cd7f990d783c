import { BILLING_LABELS, billingSchema } from "@fourways/domain/schemas/invoices";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { Download, Pencil } from "lucide-react";
import { useState } from "react";

import { api } from "#pay/api.js";
import { FactRow } from "#pay/components/rows.jsx";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";
import { QueryState } from "#shared/components/states.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

// The other sections repeat what the page already shows.
const SHOWN_SECTIONS = ["Provider", "Customer"];

async function downloadPdf({ id, number }) {
  const href = URL.createObjectURL(await api.get(`/requests/${id}/receipt`));
  const download = `fourways-receipt-${number}.pdf`;
  Object.assign(document.createElement("a"), { href, download }).click();
}

function BillingForm({ request, billing, onSaved, onCancel }) {
  const { getFieldProps, createSubmitHandler, isSubmitting, error } = useApiForm(
    billingSchema,
    billing,
  );
  const saveBilling = (values) => api.put(`/requests/${request.id}/billing`, values).then(onSaved);
  return (
    <form className="stack divided" noValidate onSubmit={createSubmitHandler(saveBilling)}>
      {Object.entries(BILLING_LABELS).map(([name, label], index) => (
        <TextField key={name} label={label} autoFocus={index === 0} {...getFieldProps(name)} />
      ))}
      <FormError message={error} />
      <div className="columns">
        <Button onClick={onCancel}>Cancel</Button>
        <Button type="submit" variant="primary" isBusy={isSubmitting}>
          Save
        </Button>
      </div>
    </form>
  );
}

const FactRows = ({ title, rows }) => (
  <div className="stack divided">
    {title && <h3>{title}</h3>}
    {rows.map((row, index) => (
      <FactRow key={index} {...row} />
    ))}
  </div>
);

export function ReceiptPanel({ request }) {
  const [isEditing, setIsEditing] = useState(false);
  const download = useMutation({ mutationFn: () => downloadPdf(request) });
  const query = useQuery({
    queryKey: ["receipt", request.version],
    queryFn: () => api.get(`/requests/${request.id}/receipt.json`),
    placeholderData: keepPreviousData,
  });
  const stopEditing = () => setIsEditing(false);

  return (
    <QueryState query={query}>
      {({ number, mark, total, lines, sections, billing }) => (
        <Panel
          variant="leading"
          title={`Receipt ${number}`}
          note={<Pill tone={mark.tone}>{mark.label}</Pill>}
        >
          <div>
            <p className="caption">{total.label}</p>
            <p className="amount">{total.value}</p>
            <p className="caption user-text">{total.caption}</p>
          </div>
          <FactRows rows={lines} />
          {sections
            .filter(({ title }) => SHOWN_SECTIONS.includes(title))
            .map((section) => (
              <FactRows key={section.title} {...section} />
            ))}
          {isEditing ? (
            <BillingForm
              request={request}
              billing={billing}
              onSaved={() => query.refetch().then(stopEditing)}
              onCancel={stopEditing}
            />
          ) : (
            <div className="row wrap receipt-actions">
              <Button icon={Pencil} onClick={() => setIsEditing(true)}>
                Edit billing
              </Button>
              <Button icon={Download} isBusy={download.isPending} onClick={() => download.mutate()}>
                Download PDF
              </Button>
            </div>
          )}
          <FormError message={download.error?.message} />
        </Panel>
      )}
    </QueryState>
  );
}
