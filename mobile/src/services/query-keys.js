/** Every react-query key. One that is a prefix of others matches them all. */
export const queryKeys = {
  account: ["account"],
  config: ["config"],
  deletion: ["deletion"],
  verification: ["account", "verification"],
  blocks: ["blocks"],
  sessions: ["sessions"],
  serviceTypes: ["service-types"],
  notifications: ["notifications"],
  paymentMethods: ["payment-methods"],
  quoteDefaults: ["quote-defaults"],
  comments: (providerId) => ["comments", providerId],

  coverage: (point) => ["coverage", point],
  geocode: (query) => ["geocode", query],
  timeZone: (lat, lng) => ["time-zone", lat, lng],
  reverse: (lat, lng) => ["reverse", lat, lng],

  leads: ["leads"],
  leadOutcome: (id) => ["lead-outcome", id],
  requestLists: ["requests"],
  requestList: (group) => ["requests", group],
  requests: ["request"],
  request: (id) => ["request", id],
  receipt: (requestId) => ["receipt", requestId],
  threads: ["messages"],
  messages: (requestId) => ["messages", requestId],
  paymentCheck: (itemId, attemptedAt) => ["payment-check", itemId, attemptedAt],

  earnings: ["earnings"],
  monthEarnings: (month) => ["earnings", "month", month],
  payouts: ["earnings", "payouts"],
};
