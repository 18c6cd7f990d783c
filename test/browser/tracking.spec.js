import { MINUTE } from "@fourways/domain/time";

import { bookJob } from "#test/support/jobs";

import { detailPath } from "./support/checkout.js";
import { test } from "./support/fixtures.js";

test("the trucker watches the shop drive up, and GPS verifies its arrival", async ({
  world,
  openPhone,
}) => {
  const job = await bookJob(world);
  const [shop, phone] = await Promise.all([
    openPhone(job.provider, detailPath(job), { prepare: (page) => page.clock.install() }),
    openPhone(job.trucker, detailPath(job)),
  ]);

  await shop.tapOn("En route");
  await phone.sees(/^[1-9][\d.]+ mi away$/);
  await shop.clock.setSystemTime(Date.now() + MINUTE);
  await phone.sees(/^0\.\d mi away$/);
  await shop.tapOn("On site");

  await shop.sees("GPS confirmed your arrival");
  await phone.doesNotSee("mi away");
});
