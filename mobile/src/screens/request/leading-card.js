/**
 * The subject of the one card that leads a request's page for `role`: "dispute", "payment", "extra"
 * or "status". Only that card may have a primary button.
 */
export function getLeadingCard(request, role) {
  const { disputed, unheld_cents, due_cents, extras, status } = request;
  if (disputed) return "dispute";
  if (unheld_cents > 0 || due_cents > 0 || ["completed", "paid"].includes(status)) return "payment";
  const hasPendingExtra = extras.some((extra) => extra.status === "pending");
  // A company answers its own extras, so the trucker answers about the arrival first.
  const isArrivalFirst = request.payer && !request.work_authorized_at;
  return role === "trucker" && hasPendingExtra && !isArrivalFirst ? "extra" : "status";
}
