/** The PaymentGateway port. Each method resolves to `{ status, processor_txn_id }`. */
export const createPaymentGateway = (api) => ({
  authorize: (request_id, quote_id) => api.post("/payments/authorize", { request_id, quote_id }),
  capture: (request_id) => api.post("/payments/capture", { request_id }),
  void: (request_id) => api.post("/payments/void", { request_id }),
});
