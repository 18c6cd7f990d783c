import { WALCOTT } from "./people.js";

export const requestBody = (fields) => ({
  service_type: "towing",
  description: "Engine quit on the shoulder.",
  urgency: "emergency",
  ...WALCOTT,
  ...fields,
});

export const postRequest = (trucker, fields) => trucker.post("/requests", requestBody(fields));

export const sendQuote = (provider, request, fields) =>
  provider.post(`/requests/${request.id}/quotes`, {
    price_cents: 25_000,
    eta_minutes: 45,
    ...fields,
  });

export const reread = (person, request) => person.get(`/requests/${request.id}`);

export const editRequest = (trucker, request, changes) =>
  trucker.patch(`/requests/${request.id}`, changes);

export const sendInquiry = (provider, request, body) =>
  provider.post(`/requests/${request.id}/inquiries`, body);

export const answerInquiry = (trucker, inquiry, answer) =>
  trucker.post(`/inquiries/${inquiry.id}/answer`, { answer });
