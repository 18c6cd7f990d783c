import { randomUUID } from "node:crypto";

import { STEP_STATUSES } from "@fourways/domain/lifecycle";
import { linesTotal } from "@fourways/domain/money";
import { readAnswers } from "@fourways/domain/service-types/answers";
import { descriptionOf } from "@fourways/domain/service-types/read-back";
import { STARTING_TYPES } from "@fourways/domain/service-types/starting-types";
import { HOUR, MINUTE } from "@fourways/domain/time";

import { drawBlowout } from "./blowout-picture.js";
import { SHOPS } from "./cast.js";

const typeOf = ({ service_type }) => STARTING_TYPES.find(({ code }) => code === service_type);

async function stagePhoto(driver, requestId) {
  const form = new FormData();
  form.append("photo", new Blob([await drawBlowout()], { type: "image/jpeg" }), "blowout.jpg");
  return (await driver.post(`/requests/${requestId}/photos`, form)).id;
}

export async function post(driver, { hasPhoto, hoursAhead, ...ask }) {
  const id = randomUUID();
  const { answers } = readAnswers(typeOf(ask), ask.answers, ask);
  return driver.post("/requests", {
    id,
    urgency: "emergency",
    description: descriptionOf(typeOf(ask), answers),
    scheduled_for: hoursAhead && new Date((Math.floor(Date.now() / HOUR) + hoursAhead) * HOUR),
    photo_ids: hasPhoto ? [await stagePhoto(driver, id)] : [],
    ...ask,
  });
}

export function quote(people, request, { shop, lines, ...terms }) {
  const line_items = lines.map(([preset, dollars, quantity = 1]) => {
    const { label, unit } = typeOf(request).presets.find(({ key }) => key === preset);
    return { preset, label, unit, quantity, rate_cents: dollars * 100 };
  });
  const callout = SHOPS[shop].callout_fee_cents;
  if (callout)
    line_items.unshift({ preset: "callout", label: "Callout", quantity: 1, rate_cents: callout });
  return people[shop].post(`/requests/${request.id}/quotes`, {
    ...terms,
    line_items,
    price_cents: linesTotal(line_items),
  });
}

export async function playOpenRequest(people, clock, story) {
  clock.set(Date.now() - story.minutesAgo * MINUTE);
  const request = await post(people[story.driver], story.ask);
  for (const offer of story.quotes) {
    clock.advance(MINUTE);
    await quote(people, request, offer);
  }
}

export async function playPastJob(people, clock, story) {
  const driver = people[story.driver];
  clock.set(Date.now() - story.hoursAgo * HOUR);
  const request = await post(driver, story.ask);
  const path = `/requests/${request.id}`;

  clock.advance(4 * MINUTE);
  await driver.post(`${path}/accept`, { quote_id: (await quote(people, request, story.quote)).id });
  for (const [index, status] of STEP_STATUSES.entries()) {
    clock.advance([3, 29, 41][index] * MINUTE);
    await people[story.quote.shop].post(`${path}/status`, { status });
  }
  await driver.post(`${path}/rating`, story.review);
}
