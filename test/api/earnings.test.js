import assert from "node:assert/strict";
import { test } from "node:test";

import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { sql } from "@fourways/backend/platform/database";
import { monthOf } from "@fourways/domain/earnings";
import { HOUR } from "@fourways/domain/time";
import { parse } from "csv-parse/sync";

import { worldForFile } from "#test/support/api-world";
import { sweepAfter } from "#test/support/books";
import {
  createPayableJob,
  giveRefund,
  paidJob,
  runPayoutAfter,
  setUpPayouts,
} from "#test/support/earnings";
import { advanceTo, bookJob, cancel } from "#test/support/jobs";

const world = await worldForFile();

const sums = ({ amount_cents, fee_cents, net_cents }) => [amount_cents, fee_cents, net_cents];
const totals = (page) => [page.month_gross_cents, page.month_fee_cents, page.month_total_cents];
const exported = async (provider, query = "") =>
  parse(await provider.get(`/earnings.csv${query}`), { bom: true, columns: true });

/** Copies a paid job, to the millisecond, `count` times. */
const copyJob = ({ request }, count) =>
  world.db.run(sql`
    with copy as (
      select gen_random_uuid() as job, gen_random_uuid() as quote, gen_random_uuid() as payment
      from generate_series(1, ${count}::int)
    ), requests as (
      insert into service_requests (id, accepted_quote_id, trucker_id, provider_id, service_type,
        service_label, service_icon, description, urgency, lat, lng, address, status, payer_id,
        created_at, updated_at, expires_at, ended_at, time_zone)
      select job, quote, trucker_id, provider_id, service_type, service_label, service_icon,
        description, urgency, lat, lng, address, status, payer_id, created_at, updated_at,
        expires_at, ended_at, time_zone
      from copy, service_requests where id = ${request.id}
    ), quotes as (
      insert into quotes (id, request_id, provider_id, price_cents, eta_minutes, status, created_at)
      select quote, job, provider_id, price_cents, eta_minutes, status, created_at
      from copy, quotes where request_id = ${request.id}
    ), payments as (
      insert into payments (id, request_id, quote_id, payer_id, kind, held_cents, amount_cents,
        platform_fee_cents, state, created_at, updated_at)
      select payment, job, quote, payer_id, kind, held_cents, amount_cents, platform_fee_cents,
        state, created_at, updated_at
      from copy, payments where request_id = ${request.id}
    )
    insert into earning_entries (request_id, payment_id, provider_id, kind, gross_cents, fee_cents,
      available_at, created_at)
    select job, payment, provider_id, kind, gross_cents, fee_cents, created_at, created_at
    from copy, earning_entries where request_id = ${request.id}`);

test("jobs of 25000 and 10005 cents give numbers, not strings: fee 3501, net 31504", async () => {
  const { provider } = await paidJob(world, { quote: { price_cents: 25_000 } });
  await paidJob(world, { provider, quote: { price_cents: 10_005 } });

  const page = await provider.get("/earnings");

  assert.deepEqual(page.items.map(sums), [
    [10_005, 1001, 9004],
    [25_000, 2500, 22_500],
  ]);
  assert.deepEqual(totals(page), [35_005, 3501, 31_504]);
  const charges = (await world.processor.books.charges()).slice(-2);
  assert.deepEqual(
    charges.map((charge) => charge.captured_cents),
    [25_000, 10_005],
  );
});

test("215 jobs at $100,000 overflow nothing, and neither does a payout of 300", async () => {
  const job = await createPayableJob(world, { quote: { price_cents: 10_000_000 } });
  await copyJob(job, 214);
  assert.deepEqual(
    totals(await job.provider.get("/earnings")),
    [2_150_000_000, 215_000_000, 1_935_000_000],
  );

  await copyJob(job, 85);
  await setUpPayouts(job.provider);
  await runPayouts(world.context);

  const [payout] = await world.processor.books.payouts();
  assert.equal(payout.amount_cents, 2_700_000_000);
});

test("pages and the export hold each job once, though all were paid at the same instant", async () => {
  const job = await paidJob(world);
  await copyJob(job, 499);

  const seen = [];
  let page;
  do {
    page = await job.provider.get(`/earnings?limit=100${page ? `&cursor=${page.next}` : ""}`);
    seen.push(...page.items.map((item) => item.request_id));
  } while (page.next);

  assert.deepEqual([seen.length, new Set(seen).size, page.job_count], [500, 500, 500]);
  assert.equal((await exported(job.provider)).length, 500);
});

test("a job is one row, with its extra work and refund inside", async () => {
  const job = await paidJob(world, {
    quote: { price_cents: 61_200 },
    extras: [{ amount_cents: 4800 }],
  });
  await giveRefund(job, 2000);

  const { items } = await job.provider.get("/earnings");

  assert.deepEqual(items.map(sums), [[64_000, 6400, 57_600]]);
  assert.deepEqual(
    Object.fromEntries(items[0].entries.map(({ kind, net_cents }) => [kind, net_cents])),
    { job: 55_080, extra: 4320, refund: -1800 },
  );
});

test("a job that is called off earns its callout fee, and a running one nothing yet", async () => {
  const provider = await world.provider({ callout_fee_cents: 12_500 });
  const job = await bookJob(world, { provider });
  await advanceTo(job, "en_route");
  assert.deepEqual((await provider.get("/earnings")).items, []);

  await cancel(job.trucker, job.request, { expected_fee_cents: 12_500 });

  const [row] = (await provider.get("/earnings")).items;
  assert.deepEqual([row.entries[0].kind, ...sums(row)], ["callout_fee", 12_500, 1250, 11_250]);
});

test("months and days follow the phone's time zone, and a later refund stays with its job", async () => {
  world.clock.set("2026-02-01T03:00:00Z");
  const job = await paidJob(world);
  const inIndiana = await job.provider.get("/earnings?tz=America/Indianapolis");

  assert.deepEqual(
    [inIndiana.month, inIndiana.today, inIndiana.first_month],
    ["2026-01", "2026-01-31", "2026-01"],
  );
  assert.deepEqual(inIndiana.days.at(-1), { date: "2026-01-31", net_cents: 22_500 });
  assert.equal((await job.provider.get("/earnings?month=2026-01")).job_count, 0);
  assert.equal((await job.provider.get("/earnings?month=2026-02")).job_count, 1);

  world.clock.set("2026-02-02T12:00:00Z");
  await giveRefund(job, 5000);

  const totalFor = async (month) =>
    (await job.provider.get(`/earnings?month=${month}&tz=America/Chicago`)).month_total_cents;
  assert.deepEqual([await totalFor("2026-01"), await totalFor("2026-02")], [18_000, 0]);
});

test("the export opens cleanly in a spreadsheet, where people's words stay words", async () => {
  world.clock.set("2026-12-31T23:00:00-06:00");
  const trucker = await world.trucker({ display_name: "=1+1", truck_unit: "-4471;=2+2" });
  const job = await paidJob(world, { trucker, request: { address: 'Peña\'s "Big" Lot, Walcott' } });
  await giveRefund(job, 1005);
  const { number } = await trucker.get(`/requests/${job.request.id}/receipt.json`);

  const query = "?year=2026&tz=America/Chicago";
  const { headers, body } = await job.provider.send("GET", `/earnings.csv${query}`);

  assert.equal(headers.get("content-type"), "text/csv; charset=utf-8");
  assert.equal(headers.get("transfer-encoding"), "chunked");
  assert.match(body.toString(), /^\ufeffDate,.*"'-4471;=2\+2"/s);
  assert.deepEqual(await exported(job.provider, query), [
    {
      Date: "2026-12-31",
      Receipt: number,
      Service: "Towing",
      Customer: "'=1+1",
      Unit: "'-4471;=2+2",
      Place: 'Peña\'s "Big" Lot, Walcott',
      Charged: "250.00",
      Refunded: "10.05",
      Fee: "24.00",
      Net: "215.95",
      Payout: "Pending",
    },
  ]);
});

test("earnings are their provider's alone, and an empty export still has its header", async () => {
  const { trucker } = await paidJob(world);
  const rival = await world.provider();

  assert.deepEqual(totals(await rival.get("/earnings")), [0, 0, 0]);
  assert.match(String(await rival.get("/earnings.csv")), /^\ufeffDate,[\w,]+\r\n$/);
  for (const path of ["/earnings", "/earnings.csv", "/payouts"]) {
    await assert.rejects(trucker.get(path), { status: 403 });
  }
});

test("a bad month, year or zone is named, and a blank one is as if left out", async () => {
  const provider = await world.provider();

  for (const query of [
    "month=2027-13",
    "month=0000-01",
    "year=27",
    "tz=Mars/Olympus",
    "tz=%00",
    "tz=UTC&tz=UTC",
  ]) {
    const { status, body } = await provider.send("GET", `/earnings.csv?${query}`);
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, [query.split("=")[0]]]);
  }
  assert.deepEqual(await provider.get("/earnings?month=&tz="), await provider.get("/earnings"));
});

test("the database refuses to rewrite or remove an entry", async () => {
  await assert.rejects(world.db.run(sql`update earning_entries set fee_cents = 0`), /append-only/);
  await assert.rejects(world.db.run(sql`delete from earning_entries`), /append-only/);
});

test("a job refunded after its payout stays paid out in its row and in the CSV", async () => {
  const job = await createPayableJob(world, { quote: { price_cents: 98_050 } });
  await runPayoutAfter(world, job, 0);
  await sweepAfter(world, HOUR);
  await createPayableJob(world, { provider: job.provider });

  await giveRefund(job, 2000);

  const query = `?month=${monthOf(job.request.ended_at)}&tz=UTC`;
  const row = (await job.provider.get(`/earnings${query}`)).items.at(-1);
  assert.equal(row.payout_status, "paid");
  assert.equal((await exported(job.provider, query))[0].Payout, "Paid out, $18.00 to come off");
});

test("a month's gross and refunds add up to the CSV's Charged column", async () => {
  const job = await paidJob(world, { quote: { price_cents: 40_000 } });
  await giveRefund(job, 40_000);

  const { month_gross_cents, month_refunded_cents } = await job.provider.get("/earnings");

  assert.equal(month_gross_cents + month_refunded_cents, 40_000);
  assert.equal((await exported(job.provider))[0].Charged, "400.00");
});
