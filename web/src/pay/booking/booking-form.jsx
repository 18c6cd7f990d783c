import { formatMoney } from "@fourways/domain/money";
import { formatContact } from "@fourways/domain/phone";
import { typedPayerSchema } from "@fourways/domain/schemas/payers";
import { Info, ShieldCheck } from "lucide-react";
import { shallow } from "zustand/shallow";

import { api } from "#pay/api.js";
import { Footnote } from "#pay/components/rows.jsx";
import { PaymentForm } from "#pay/payment/payment-form.jsx";
import { usePayment } from "#pay/payment/use-payment.js";
import { session } from "#pay/session.js";
import { TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const CONTACT_LABELS = { phone: "Phone", email: "Email" };

function getDefaultValues({ answers }) {
  const {
    name = "",
    company = "",
    phone,
    email,
    po_number,
  } = session.getState().payerDetails ?? {};
  const contact = phone ?? email;
  return {
    name,
    company,
    contact: contact ? formatContact(contact) : "",
    po_number: po_number ?? answers.po_number ?? "",
  };
}

/** Gives the session a payer token for `payerDetails`, unless it has one. */
async function registerPayer(request, payerDetails) {
  const current = session.getState();
  if (current.payerToken && shallow(current.payerDetails, payerDetails)) return;
  session.setState({ payerToken: null });
  const { token } = await api.post(`/requests/${request.id}/payers`, payerDetails);
  session.setState({ payerToken: token, payerDetails });
}

function describeQuoteProblem(quote) {
  if (!quote) return "Pick a quote first.";
  return quote.status === "pending" ? null : "That quote was withdrawn. Pick another.";
}

function CallOffTerms({ quote }) {
  if (quote?.callout_fee_cents === 0) return "The driver can call the job off, at no cost to you.";
  const fee = quote ? `${formatMoney(quote.callout_fee_cents)} callout fee` : "quote's callout fee";
  return (
    <>
      The driver can call the job off. Once the provider leaves, that costs you the{" "}
      <strong>{fee}</strong>.
    </>
  );
}

export function BookingForm({ link, request, quote }) {
  const { form, getFieldProps } = useApiForm(typedPayerSchema, getDefaultValues(request));
  const payment = usePayment(request, `/requests/${request.id}/accept`, { quote_id: quote?.id });
  const problem = describeQuoteProblem(quote);
  const channels = link.contact_channels;

  return (
    <PaymentForm
      payment={payment}
      entryModes={link.entry_modes}
      label={problem ? "Confirm and hold" : `Confirm and hold ${formatMoney(quote.price_cents)}`}
      problem={problem}
      payerForm={form}
      onPayer={(payerDetails) => registerPayer(request, payerDetails)}
      terms={
        <>
          <Footnote icon={ShieldCheck} tone="success">
            We hold this amount now and charge it when the job is done. The card is for this job
            only, and the driver can&apos;t use it.
          </Footnote>
          <Footnote icon={Info} tone="amber">
            <CallOffTerms quote={problem ? null : quote} />
          </Footnote>
        </>
      }
    >
      <div className="payer-fields">
        <TextField label="Your name" autoComplete="name" {...getFieldProps("name")} />
        <TextField label="Company" autoComplete="organization" {...getFieldProps("company")} />
        <TextField
          label={channels.length > 1 ? "Phone or email" : CONTACT_LABELS[channels[0]]}
          inputMode={channels.includes("email") ? "email" : "tel"}
          autoComplete={channels.includes("email") ? "email" : "tel"}
          autoCapitalize="none"
          {...getFieldProps("contact")}
        />
        <TextField label="PO number" note="Optional" {...getFieldProps("po_number")} />
        <p className="caption">We send you a private link for extras and the receipt.</p>
      </div>
    </PaymentForm>
  );
}
