import { sumOf } from "@fourways/domain/earnings";
import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatInZone } from "@fourways/domain/job-time";
import { STATUS_LABELS } from "@fourways/domain/lifecycle";
import { describeRate, formatMoney, lineAmount, linesTotal } from "@fourways/domain/money";
import { formatPhone } from "@fourways/domain/phone";
import { BILLING_LABELS } from "@fourways/domain/schemas/invoices";
import { TAX_PRESET } from "@fourways/domain/service-types/presets";

const getStepLabels = ({ ending }) => ({
  ...STATUS_LABELS,
  open: "Posted",
  cancelled: ending === "call_off" ? "Called off" : "Ended",
});
const CALLOUT_CAPTIONS = {
  call_off: "Called off after the provider had left",
  truck_gone: "The provider arrived, and the truck was gone",
  cannot_repair: "The provider arrived, and could not do the repair",
};
// Answers of the request that are also billing fields.
const REFERENCE_KEYS = ["trailer_number", "po_number"];

const MARKS_BY_STATE = {
  paid: { label: "Paid", tone: "success" },
  processing: { label: "Partly paid", tone: "amber" },
};

const dotted = (...parts) => parts.filter(Boolean).join(" · ");
const row = (label, value, caption = null) => ({ label, value, caption });
const moneyRow = (label, cents, caption) => row(label, formatMoney(cents), caption);
const section = (title, rows) => ({ title, rows: rows.filter(({ value }) => value) });
const factRows = (facts) => facts.map(({ label, value }) => row(label, value));

/** Every word and figure of a receipt. The screen and the PDF only lay this out. */
export function describeReceipt(record) {
  const format = (time, style) => formatInZone(time, record.time_zone, style);
  const moment = (time) => `${format(time, "date")}, ${format(time, "clockWithZone")}`;
  const { provider, trucker, facts, refunds } = record;
  const billing = getBilling(record);
  const listBillingRows = (...keys) => keys.map((key) => row(BILLING_LABELS[key], billing[key]));
  const money = summarizeJobMoney({ status: record.status, ...record.money });
  const { captured_cents, refunded_cents } = record.money;
  const chargebackCents = captured_cents - refunded_cents - money.paidCents;

  return {
    number: String(record.number),
    date: format(record.issued_at, "date"),
    service: record.service_label,
    business_name: nameOf(provider),
    mark: money.mark ?? MARKS_BY_STATE[money.state],
    lines: [
      ...listChargeRows(record, moment),
      ...listUncollectedRows(record.money),
      ...refunds.map((refund) => refundRow(refund, moment)),
      ...listDeductionRow("Chargeback", chargebackCents, "Taken back by the card's bank"),
    ],
    total: moneyRow(
      refunds.length > 0 ? "Total after refunds" : "Total paid",
      money.paidCents,
      dotted(...listCards(record), describeTax(record, money)),
    ),
    sections: [
      section("Provider", [
        row("Business", nameOf(provider)),
        row("Legal name", provider.legal_name),
        row("Phone", phoneOf(provider)),
        row("Address", provider.address),
        row("Tax or permit no.", provider.tax_number),
      ]),
      section("Customer", [
        ...listBillingRows("company"),
        row("Driver", nameOf(trucker)),
        row("Phone", phoneOf(trucker)),
        ...listBillingRows("unit", "vin"),
        ...factRows(facts.filter((fact) => fact.private && !REFERENCE_KEYS.includes(fact.key))),
        ...listBillingRows(...REFERENCE_KEYS),
      ]),
      section("Job", [
        row("Service", record.service_label),
        row("Place", record.address),
        ...factRows(facts.filter((fact) => !fact.private)),
      ]),
      section(
        "Times",
        record.timeline.map(({ status, at }) => row(getStepLabels(record)[status], moment(at))),
      ),
    ],
    report: row("As reported", record.own_words ?? record.description),
    billing,
  };
}

/** What the customer last saved, or else what the request and its payer gave. */
function getBilling({ billing, payer, trucker, facts }) {
  const getFact = (key) => facts.find((fact) => fact.key === key)?.value ?? null;
  return {
    company: payer?.company ?? null,
    po_number: payer?.po_number ?? getFact("po_number"),
    unit: trucker.unit ?? null,
    trailer_number: getFact("trailer_number"),
    vin: null,
    ...billing,
  };
}

/** The quote's tax is stated only while all of the quote stays paid. */
function describeTax({ line_items, price_cents }, { paidCents }) {
  const taxCents = linesTotal(line_items.filter((line) => line.preset === TAX_PRESET.key));
  const isStated = taxCents > 0 && paidCents >= price_cents;
  return isStated ? `Includes ${formatMoney(taxCents)} sales tax` : "Tax included";
}

const nameOf = (party) => party.name ?? "Deleted account";
const phoneOf = (party) => party.phone && formatPhone(party.phone);

function describeCard(capture, { payer, payer_id }) {
  const { is_card_visible, card_brand, card_last4 } = capture;
  if (is_card_visible && card_brand) return `${card_brand} •••• ${card_last4}`;
  if (!payer) return "Card";
  return capture.payer_id === payer_id ? `Paid by ${payer.company}` : "Paid by the driver";
}

/** Each capture is a line of its own on a card statement, so several are spelled out. */
function listCards(record) {
  const { captures } = record;
  const cardOf = (capture) => describeCard(capture, record);
  if (captures.length === 1) return captures.map(cardOf);
  return [...new Set(captures.map(cardOf))].map((card) => {
    const onCard = captures.filter((capture) => cardOf(capture) === card);
    return `${card}: ${onCard.map(({ amount_cents }) => formatMoney(amount_cents)).join(" + ")}`;
  });
}

/** What the payer approved, which adds up to what was billed. */
function listChargeRows(record, moment) {
  const billedCents = record.money.total_cents + record.money.waived_cents;
  if (record.status === "cancelled") {
    return [moneyRow("Callout fee", billedCents, CALLOUT_CAPTIONS[record.ending])];
  }
  const loweredCents = record.price_cents + sumOf(record.extras, "amount_cents") - billedCents;
  return [
    ...listQuoteRows(record),
    ...record.extras.map(({ description, amount_cents, answered_at }) =>
      moneyRow(description, amount_cents, `Extra, approved ${moment(answered_at)}`),
    ),
    ...listDeductionRow("Price lowered", loweredCents, "By the provider"),
  ];
}

function listQuoteRows({ line_items, service_label, price_cents }) {
  if (line_items.length === 0) return [moneyRow(service_label, price_cents, "As quoted")];
  return line_items.map((line) => moneyRow(line.label, lineAmount(line), describeRate(line)));
}

const listUncollectedRows = ({ total_cents, captured_cents, due_cents, waived_cents }) => [
  ...listDeductionRow("Still due", due_cents, "This charge did not go through"),
  ...listDeductionRow("Processing", total_cents - captured_cents - due_cents, "Not charged yet"),
  ...listDeductionRow("Waived", waived_cents, "By Fourways"),
];

const listDeductionRow = (label, cents, caption) =>
  cents > 0 ? [moneyRow(label, -cents, caption)] : [];

const refundRow = ({ status, amount_cents, reason, created_at }, moment) =>
  moneyRow(
    status === "pending" ? "Refund, processing" : "Refund",
    -amount_cents,
    dotted(reason, moment(created_at)),
  );
