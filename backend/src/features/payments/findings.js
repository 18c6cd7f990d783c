import { formatMoney } from "@fourways/domain/money";
import { FINDING_KINDS } from "@fourways/domain/money-findings";

import { alertText } from "#src/features/notifications/alert-text";
import { alertOperators } from "#src/features/operators/operator-alerts";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";

import { upsertFinding } from "./finding-sql.js";

const formatTitle = ({ kind, amount_cents }) =>
  FINDING_KINDS[kind].label + (amount_cents ? `, ${formatMoney(amount_cents)}` : "");

/** A line for the audit and the commands. */
export function describeFinding(finding) {
  const { id, kind, ref, request_id, provider_id } = finding;
  const subjects = [
    `ref ${ref}`,
    request_id && `request ${request_id}`,
    provider_id && `provider ${provider_id}`,
  ];
  const subject = subjects.filter(Boolean).join(", ");
  return `Finding ${id}: ${formatTitle(finding)} (${subject}). ${FINDING_KINDS[kind].explanation}`;
}

/** Queues `{ kind, ref, amount_cents, provider_id }` for the operators, and alerts them. */
export async function openFinding(tx, finding, request) {
  const row = { request_id: request?.id, provider_id: request?.provider_id, ...finding };
  const { id } = await upsertFinding(tx.db, row, tx.clock.now());
  await alertOperators(tx, { key: `finding:${id}`, alert: buildAlert(finding, request) });
}

function buildAlert({ kind, amount_cents }, request) {
  const amount = amount_cents ? alertText`, ${{ cents: amount_cents }}` : alertText``;
  const job = request ? alertText`, on job ${Number(request.number)}` : alertText``;
  return alertText`${{ findingKind: kind }}${amount}${job}.`;
}

/** Records a change that the processor made to a payment, as an event and as a finding. */
export async function recordProcessorChange(tx, request, payment, { kind, amount_cents }) {
  await recordEvent(tx, SYSTEM_ACTOR, request, kind, { payment_id: payment.id, amount_cents });
  publishChange(tx, request, "money");
  await openFinding(tx, { kind, ref: payment.id, amount_cents }, request);
}
