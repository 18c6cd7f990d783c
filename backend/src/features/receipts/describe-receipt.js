import { sumOf } from "@fourways/domain/earnings";
import { formatInZone } from "@fourways/domain/job-time";
import { STATUS_LABELS } from "@fourways/domain/lifecycle";
import { describeRate, formatMoney, lineAmount } from "@fourways/domain/money";
import { formatPhone } from "@fourways/domain/phone";

const STEP_LABELS = { ...STATUS_LABELS, open: "Posted", cancelled: "Called off" };
const CALLOUT_CAPTIONS = {
  call_off: "Called off after the provider had left",
  truck_gone: "The provider arrived, and the truck was gone",
  cannot_repair: "The provider arrived, and could not do the repair",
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
  const { provider, trucker, facts, captures, refunds } = record;
  const charged = sumOf(captures, "amount_cents");
  const refunded = sumOf(refunds, "amount_cents");
  const approvals = [...captures, ...record.waived_extras];
  const loweredBy = sumOf(approvals, "approved_cents") - charged;

  return {
    number: String(record.number),
    date: format(record.issued_at, "date"),
    service: record.service_label,
    business_name: nameOf(provider),
    mark: markOf(record.status, charged, refunded),
    lines: [
      ...approvals.flatMap((approval) => chargeRows(approval, record, moment)),
      ...(loweredBy > 0 ? [moneyRow("Price lowered", -loweredBy, "By the provider")] : []),
      ...refunds.map((refund) => refundRow(refund, moment)),
    ],
    total: moneyRow(
      refunded > 0 ? "Total after refunds" : "Total paid",
      charged - refunded,
      dotted(...cardsOf(captures), "Tax included"),
    ),
    sections: [
      section("Provider", [
        row("Business", nameOf(provider)),
        row("Phone", phoneOf(provider)),
        row("Address", provider.address),
      ]),
      section("Customer", [
        row("Driver", nameOf(trucker)),
        row("Phone", phoneOf(trucker)),
        row("Unit", trucker.unit),
        ...factRows(facts.filter((fact) => fact.private)),
      ]),
      section("Job", [
        row("Service", record.service_label),
        row("Place", record.address),
        ...factRows(facts.filter((fact) => !fact.private)),
      ]),
      section(
        "Times",
        record.timeline.map(({ status, at }) => row(STEP_LABELS[status], moment(at))),
      ),
    ],
    report: row("As reported", record.description),
  };
}

const nameOf = (party) => party.name ?? "Deleted account";
const phoneOf = (party) => party.phone && formatPhone(party.phone);
const cardOf = ({ card_brand, card_last4 }) =>
  card_brand ? `${card_brand} •••• ${card_last4}` : "Card";

/** Each capture is a line of its own on a card statement, so several are spelled out. */
function cardsOf(captures) {
  if (captures.length === 1) return captures.map(cardOf);
  return [...new Set(captures.map(cardOf))].map((card) => {
    const onCard = captures.filter((capture) => cardOf(capture) === card);
    return `${card}: ${onCard.map(({ amount_cents }) => formatMoney(amount_cents)).join(" + ")}`;
  });
}

function markOf(status, charged, refunded) {
  if (status === "completed") return { label: "Partly paid", tone: "amber" };
  if (refunded === charged) return { label: "Refunded", tone: "violet" };
  return { label: "Paid", tone: "success" };
}

function chargeRows({ kind, approved_cents, description, approved_at }, record, moment) {
  if (kind === "extra") {
    return moneyRow(description, approved_cents, `Extra, approved ${moment(approved_at)}`);
  }
  if (kind === "callout_fee") {
    return moneyRow("Callout fee", approved_cents, CALLOUT_CAPTIONS[record.ending]);
  }
  if (record.line_items.length === 0)
    return moneyRow(record.service_label, approved_cents, "As quoted");
  return record.line_items.map((line) =>
    moneyRow(line.label, lineAmount(line), describeRate(line)),
  );
}

const refundRow = ({ status, amount_cents, reason, created_at }, moment) =>
  moneyRow(
    status === "pending" ? "Refund, processing" : "Refund",
    -amount_cents,
    dotted(reason, moment(created_at)),
  );
