import { sql } from "#src/platform/database";

/**
 * Whether `viewer` may see the card of a `payments` row of the request aliased `request`. A trucker
 * and a payer see only their own, and the provider sees no company's.
 */
export function isCardVisible(request, viewer) {
  if (viewer.kind === "operator") return sql`true`;
  if (viewer.kind === "provider") {
    return sql`payments.payer_id in (${request}.trucker_id, ${request}.debtor_id)`;
  }
  return sql`payments.payer_id = ${viewer.id}`;
}
