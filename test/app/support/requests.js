import { apiAs } from "./phone.js";

export const truckerApi = apiAs("trucker");
export const providerApi = apiAs("provider");

export const createTowRequest = () =>
  truckerApi.post("/requests", {
    service_type: "towing",
    description: "Engine quit on the shoulder.",
    urgency: "emergency",
    lat: 41.6165,
    lng: -90.783,
  });

export const createQuote = (request, price_cents) =>
  providerApi.post(`/requests/${request.id}/quotes`, { price_cents, eta_minutes: 45 });
