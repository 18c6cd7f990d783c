import { sendLeadAlerts } from "@fourways/backend/features/notifications/send-lead-alerts";
import { startWaves } from "@fourways/backend/features/notifications/start-waves";
import { ALERT_DELAY } from "@fourways/domain/alerts";

import { northOf, WALCOTT } from "./people.js";

/** Lets `delay` pass, and sends the due alerts as several servers at once. */
export async function sendAlertsAfter(world, delay = ALERT_DELAY, { serverCount = 2 } = {}) {
  world.clock.advance(delay);
  for (const run of [startWaves, sendLeadAlerts]) {
    await Promise.all(Array.from({ length: serverCount }, () => run(world.context)));
  }
}

export const getTexts = (world, person) =>
  world.outbox.messages.filter(({ to }) => to === person.phone).map(({ text }) => text);

/** The first sentence of each text, without the sender's name. */
export const getHeadlines = (world, person) =>
  getTexts(world, person).map((text) => text.match(/^Fourways: (.*?[.?]) /)[1]);

/** Providers that cover Walcott, nearest first. */
export const createShops = (people, count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      people.provider({ base: northOf(WALCOTT, index / 4) }),
    ),
  );
