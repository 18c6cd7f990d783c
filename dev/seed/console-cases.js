import { sendMessage } from "@fourways/backend/features/chat/send-message";
import { formatCalendarDate } from "@fourways/domain/calendar-date";
import { HOUR, MINUTE } from "@fourways/domain/time";

import { TEST_CARDS } from "../test-cards.js";
import { drawCertificate } from "./certificate-picture.js";
import { post, quote } from "./play.js";
import { ASKS } from "./stories.js";

async function bookJob(people, clock, { driver, ask, ...offer }) {
  const request = await post(people[driver], ask);
  clock.advance(2 * MINUTE);
  const { id: quote_id } = await quote(people, request, { ...offer, eta_minutes: 35 });
  clock.advance(MINUTE);
  const job = await people[driver].post(`/requests/${request.id}/accept`, { quote_id });

  /** Lets `minutes` pass, and posts to one of the job's routes. */
  const createPoster = (name) => (minutes, route, body) => {
    clock.advance(minutes * MINUTE);
    return people[name].post(`/requests/${job.id}/${route}`, body);
  };
  return { job, postAsDriver: createPoster(driver), postAsShop: createPoster(offer.shop) };
}

async function playVerification({ clock }, people) {
  clock.set(Date.now() - 10 * HOUR);
  const fields = {
    legal_name: "Exit 284 Road Service LLC",
    street_address: "410 Main St, Walcott, IA 52773",
    insurance_expires_on: `${new Date().getFullYear() + 1}-03-31`,
  };
  const jpeg = await drawCertificate({
    Insured: fields.legal_name,
    Address: fields.street_address,
    "Garage liability": "$1,000,000 (sample)",
    Expires: formatCalendarDate(fields.insurance_expires_on),
  });
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("photo", new Blob([jpeg], { type: "image/jpeg" }), "certificate.jpg");
  await people.exit284.post("/me/verification", form);
}

async function playDispute({ clock, context }, people) {
  clock.set(Date.now() - 11 * HOUR);
  const { job, postAsDriver, postAsShop } = await bookJob(people, clock, {
    driver: "marcus",
    ask: ASKS.blowout,
    shop: "mudCreek",
    lines: [
      ["tire", 450],
      ["mounting", 67],
    ],
  });
  const sendText = (kind, text) =>
    sendMessage(context, { kind, id: job[`${kind}_id`] }, { request_id: job.id, text });

  await postAsShop(5, "status", { status: "en_route", position: { lat: 41.5889, lng: -91.0168 } });
  await sendText("provider", "On my way. Which side of the overpass are you on?");
  await sendText("trucker", "I'm just past the overpass, white Cascadia with a reefer.");
  await postAsShop(27, "eta", { eta_minutes: 22 });
  await postAsShop(21, "status", { status: "on_site", position: { lat: 41.6163, lng: -90.781 } });
  await postAsDriver(1, "arrival", { present: true });
  const extra = await postAsShop(22, "extras", { description: "Mud flap", amount_cents: 4800 });
  await people.marcus.post(`/extras/${extra.id}/approve`);
  await postAsShop(21, "status", {
    status: "completed",
    final_amount_cents: 64_000,
    position: { lat: 41.604, lng: -90.72 },
  });
  const dispute = await postAsDriver(380, "disputes", {
    reason: "not_fixed",
    description: "New tire was flat again by Des Moines. Bad valve stem. I paid $153 to fix it.",
  });
  await postAsShop(88, "refunds", { amount_cents: 6700, reason: "The mounting" });
  await people.mudCreek.post(`/disputes/${dispute.id}/response`, {
    response: "It held air when we left, but we did reuse the stem. I refunded the mounting.",
  });
}

async function playDebtAndReport({ clock, context }, people) {
  clock.set(Date.now() - 3 * HOUR);
  await people.lena.post("/payment-methods", { token: TEST_CARDS.captureFails.token });
  const offer = {
    driver: "lena",
    ask: ASKS.airLine,
    shop: "crimpline",
    lines: [["assembly", 110]],
  };
  const { job, postAsShop } = await bookJob(people, clock, offer);
  for (const status of ["en_route", "on_site"]) await postAsShop(14, "status", { status });
  const message = { request_id: job.id, text: "Cancel in the app and I'll do it for $120 cash." };
  await sendMessage(context, { kind: "provider", id: job.provider_id }, message);
  await postAsShop(25, "status", { status: "completed" });
  await people.lena.post("/reports", {
    subject: "chat",
    subject_id: job.id,
    reason: "fraud",
    description: "Asked me for cash.",
  });
}

async function playLateJob({ clock }, people) {
  clock.set(Date.now() - 62 * MINUTE);
  const offer = { driver: "marcus", ask: ASKS.tow, shop: "bigRiver", lines: [["hookup", 350]] };
  const { postAsShop } = await bookJob(people, clock, offer);
  await postAsShop(31, "status", { status: "en_route", position: { lat: 41.4901, lng: -90.5702 } });
  await postAsShop(27, "position", { lat: 41.625, lng: -90.82, recorded_at: new Date() });
}

/** One of each thing that an operator decides. None of them involves the test logins. */
export async function playConsoleCases(stack, people) {
  for (const play of [playDispute, playVerification, playDebtAndReport, playLateJob]) {
    await play(stack, people);
  }
}
