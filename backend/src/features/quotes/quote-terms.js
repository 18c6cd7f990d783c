import { calloutWithin, formatMoney, lineAmount, linesTotal } from "@fourways/domain/money";
import { isCallout } from "@fourways/domain/quote-lines";

import { findServiceType } from "#src/features/service-types/service-type-sql";
import { conflict, invalid } from "#src/platform/errors";

const CALLOUT_LABEL = /^call[ -]?out(?: fee| charge)?$/i;

/** A quote has one callout fee: its lines must show the driver what calling off would charge. */
function assertOneCalloutFee({ line_items, expected_callout_fee_cents }, feeCents) {
  if ((expected_callout_fee_cents ?? feeCents) !== feeCents) {
    const message = `Your callout fee is now ${formatMoney(feeCents)}. Check the quote and send it again.`;
    throw conflict("fee_changed", message, { fee_cents: feeCents });
  }

  const calloutLines = line_items.filter(
    (line) => isCallout(line) || CALLOUT_LABEL.test(line.label),
  );
  // With no fee nothing is charged for calling off, and such a line is only a part of the price.
  if (feeCents > 0 && calloutLines.length > 0 && linesTotal(calloutLines) !== feeCents) {
    throw invalid({
      line_items: `The callout line must be ${formatMoney(feeCents)}, the fee in your profile.`,
    });
  }
}

async function requireGrade(db, serviceType, value) {
  const { grades } = await findServiceType(db, serviceType);
  const grade = grades?.options.find((option) => option.value === value);
  if (!grade) throw invalid({ grade: "Use one of the service's grades." });
  return grade;
}

/** Checks `offer` against the present request, profile and type. Resolves to its derived columns. */
export async function resolveTerms({ db }, offer, request, { callout_fee_cents }) {
  if (offer.request_version && offer.request_version < request.edited_version) {
    throw conflict(
      "request_changed",
      "The driver just changed the request. Check it and send again.",
    );
  }
  assertOneCalloutFee(offer, callout_fee_cents ?? 0);

  const grade = offer.grade && (await requireGrade(db, request.service_type, offer.grade));
  return {
    callout_fee_cents: calloutWithin(offer.price_cents, callout_fee_cents),
    line_items: offer.line_items.map((line) => ({ ...line, amount_cents: lineAmount(line) })),
    grade: grade?.value,
    grade_label: grade?.label,
  };
}
