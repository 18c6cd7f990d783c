import { formatMoney } from "@fourways/domain/money";

import { ConfirmSheet } from "#src/components/sheet";

/** Asks a provider who is leaving while part of the job's total is not held. */
export const UnheldDepartureSheet = ({ request, confirm, ...sheet }) => (
  <ConfirmSheet
    title="Roll without a hold?"
    message={`${formatMoney(request.unheld_cents)} isn't held, so you may not be paid for this job.`}
    confirm={{ label: "Go en route anyway", variant: "danger", ...confirm }}
    dismissLabel="Wait for the card"
    {...sheet}
  />
);
