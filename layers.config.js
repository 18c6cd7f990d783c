// A directory can import only from the layers listed before its own. ESLint enforces this.
export const LAYERS = {
  "backend/src/features": [
    ["accounts", "places", "service-types", "requests"],
    ["erasures", "notifications", "map"],
    ["operators"],
    ["payments", "extras", "tracking"],
    ["inquiries", "payers"],
    ["photos", "quotes", "ratings", "earnings"],
    ["disputes", "liabilities"],
    ["chat", "suspension", "verification", "reports", "refunds"],
    ["receipts", "request-views", "audit"],
    ["posting", "editing", "passes", "bookings", "agenda", "profiles"],
    ["resolutions", "reconciliation"],
    ["sign-in", "deletion", "admin"],
    ["console"],
  ],
  "mobile/src/screens": [
    ["reports"],
    ["photos", "places", "endings", "notifications", "support", "reviews"],
    ["verification"],
    ["request", "questions", "profile", "receipt", "quotes"],
    ["chat", "new-request", "earnings", "payment"],
    ["settings", "disputes", "home", "inquiries", "extras", "rating"],
    ["leads", "jobs", "edit-request", "onboarding"],
    ["request-detail", "shell"],
  ],
};
