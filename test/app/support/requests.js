import { getApi } from "./phone.js";

export const createTowRequest = (fields) =>
  getApi("trucker").post("/requests", {
    service_type: "towing",
    description: "Engine quit on the shoulder.",
    urgency: "emergency",
    lat: 41.6165,
    lng: -90.783,
    ...fields,
  });

export const createQuote = (request, price_cents) =>
  getApi("provider").post(`/requests/${request.id}/quotes`, { price_cents, eta_minutes: 45 });
