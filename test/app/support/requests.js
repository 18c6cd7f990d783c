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

/** A $250 tow with the request's `fields`, booked and taken through the statuses in `steps`. */
export async function createBookedJob({ fields, steps = [] } = {}) {
  const { id } = await createTowRequest(fields);
  const quote = await createQuote({ id }, 25_000);
  const request = await getApi("trucker").post(`/requests/${id}/accept`, { quote_id: quote.id });
  for (const status of steps) await getApi("provider").post(`/requests/${id}/status`, { status });
  return request;
}
