import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";
import { disputeResponseSchema } from "@fourways/domain/schemas/disputes";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { useRespondToDispute } from "#src/hooks/use-disputes";
import { useFormDraft } from "#src/hooks/use-form-draft";

import { StatementSheet } from "./statement-sheet.js";

export function RespondButton({ dispute, request, isLeading }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Respond"
        variant={isLeading ? "primary" : "secondary"}
        grow
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ResponseSheet dispute={dispute} request={request} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function ResponseSheet({ dispute, request, onClose }) {
  const form = useForm({
    resolver: zodResolver(disputeResponseSchema),
    defaultValues: { response: "" },
  });
  const deleteDraft = useFormDraft(`dispute-response/${dispute.id}`, form);
  const respond = useRespondToDispute(dispute);
  const amount = formatMoney(summarizeJobMoney(request).amountCents);

  return (
    <StatementSheet
      title="Respond to the report"
      message={`This job is ${amount}. Once you respond, nothing is refunded unless you or Fourways decide so.`}
      form={form}
      field={{ name: "response", label: "Your side" }}
      footnote={`The driver${request.payer ? ", their company" : ""} and Fourways read this. You respond once, so send photos and anything more in the chat.`}
      submitLabel="Send response"
      mutation={respond}
      onSent={deleteDraft}
      onClose={onClose}
    />
  );
}
