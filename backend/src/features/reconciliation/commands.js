import { id, typedMoney } from "@fourways/domain/schemas/fields";
import { findingResolutionSchema, PAYOUT_CENTS } from "@fourways/domain/schemas/payments";

import { DAYS_OPTION, getAuditStart } from "#src/features/audit/audit-period";
import { selectPaymentsToAudit } from "#src/features/audit/payments-sql";
import { maintainHold } from "#src/features/bookings/renew-hold";
import { selectPayoutProviders } from "#src/features/earnings/payout-check-sql";
import { getNextPayoutRef } from "#src/features/earnings/payout-refs";
import { selectOpenFindings } from "#src/features/payments/finding-sql";
import { describeFinding } from "#src/features/payments/findings";
import { scheduleLookups } from "#src/features/payments/ledger-sql";
import { isCollected } from "#src/features/payments/payment-state";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";
import { forEachRow } from "#src/platform/batches";
import { validate } from "#src/platform/validate";

import { readChanges } from "./read-changes.js";
import { recheckCapture } from "./recheck-captures.js";
import { resolveFinding } from "./resolve-finding.js";

const recordOptions = findingResolutionSchema
  .omit({ amount_cents: true })
  .extend({ amount: typedMoney(PAYOUT_CENTS).optional() });

export const commands = [
  {
    group: "payments",
    usage: "reconcile",
    summary: "look now for money that moved without our records; exits 1 if a finding is open",
    options: [DAYS_OPTION],
    needsProcessor: true,
    async run(context, { options, print }) {
      await reconcileAll(context, getAuditStart(options, context.clock.now()));
      const findings = await selectOpenFindings(context.db);
      for (const finding of findings) print(describeFinding(finding));
      print(`Open findings: ${findings.length}.`);
      return findings.length > 0 ? 1 : 0;
    },
  },
  {
    group: "payments",
    usage: "record <finding>",
    summary: "record a finding's money, or mark it reviewed if it is already recorded",
    options: [
      ["--amount <dollars>", "a payout's amount, if the processor does not report it"],
      ["--reason <text>", "a note for the activity log"],
    ],
    needsProcessor: true,
    async run(context, { args, options, print }) {
      const findingId = validate(id, args[0]);
      const { amount, reason } = validate(recordOptions, options);
      const resolution = { reason, amount_cents: amount };
      const { warning } = await resolveFinding(context, COMMAND_LINE_ACTOR, findingId, resolution);
      print(`Finding ${findingId} is recorded.`);
      if (warning) print(warning);
    },
  },
];

async function reconcileAll(context, since) {
  const { db } = context;
  await readChanges(context);
  await forEachRow(
    (page) => selectPaymentsToAudit(db, since, page),
    (payment) => recheckPayment(context, payment),
  );
  await forEachRow(
    (page) => selectPayoutProviders(db, page),
    (provider) => getNextPayoutRef(context, provider.id),
  );
}

async function recheckPayment(context, payment) {
  if (isCollected(payment)) await recheckCapture(context, payment);
  if (payment.state === "authorized") {
    await scheduleLookups(context.db, [payment.id], context.clock.now());
    await maintainHold(context, payment);
  }
}
