/** The viewer's own payment of `request` that stopped at the bank's check, if there is one. */
export const findBankCheck = (request, extraId) => findAttempt(request, "awaiting_bank", extraId);

export const isProcessing = (request, extraId) =>
  Boolean(findAttempt(request, "processing", extraId));

/** With `extraId`, only that extra's payment counts. */
const findAttempt = ({ payment_attempts }, status, extraId) =>
  payment_attempts.find(
    (attempt) => attempt.status === status && (!extraId || attempt.extra_id === extraId),
  );
