/** The viewer's own payment of `request` that stopped at the bank's check, if there is one. */
export const findBankCheck = (request, extraId) => findAttempt(request, "awaiting_bank", extraId);

export const isProcessing = (request, extraId) =>
  Boolean(findAttempt(request, "processing", extraId));

/** With `extraId`, only that extra's payment counts. */
const findAttempt = ({ payment_attempts }, status, extraId) =>
  payment_attempts.find(
    (attempt) => attempt.status === status && (!extraId || attempt.extra_id === extraId),
  );

/** What a provider is told, by the job's status, while part of its total is not held. */
export const UNHELD_WARNINGS = {
  assigned: "Don't roll yet",
  en_route: "Wait before you go on",
  on_site: "Pause the work",
};
