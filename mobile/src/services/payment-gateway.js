/**
 * The PaymentGateway port. Each method resolves to `{ status, processor_txn_id }`. The optional
 * `choice` is `{ payment_method_id, return_to }`.
 */
export const createPaymentGateway = (api) => ({
  authorize: (request_id, quote_id, choice) =>
    api.post("/payments/authorize", { request_id, quote_id, ...choice }),
  capture: (request_id, choice) => api.post("/payments/capture", { request_id, ...choice }),
  void: (request_id) => api.post("/payments/void", { request_id }),
});
