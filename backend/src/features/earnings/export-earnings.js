import { pipeline } from "node:stream/promises";

import { monthOf } from "@fourways/domain/earnings";
import { summarizeJobEarnings } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";
import { stringify } from "csv-stringify";

import { batchesOf } from "#src/platform/batches";
import { formatDate, getMonthRange, getYearRange } from "#src/platform/calendar";

import { selectJobsForExport } from "./job-earnings-sql.js";

const dollars = (cents) => (cents / 100).toFixed(2);

const describePayout = ({ label, deductionCents }) =>
  deductionCents > 0 ? `${label}, ${formatMoney(deductionCents)} to come off` : label;

const COLUMNS = {
  Date: (job, zone) => formatDate(job.earned_at, zone),
  Receipt: (job) => job.number,
  Service: (job) => job.service_label + (job.is_callout_fee ? " (callout fee)" : ""),
  Customer: (job) => job.trucker?.name,
  Unit: (job) => job.trucker?.unit,
  Place: (job) => job.address,
  Charged: (job) => dollars(job.amount_cents + job.refunded_cents),
  Refunded: (job) => dollars(job.refunded_cents),
  Fee: (job) => dollars(job.fee_cents),
  Net: (job) => dollars(job.net_cents),
  Payout: (job, _zone, now) => describePayout(summarizeJobEarnings(job, now)),
};

// Excel reads UTF-8 only after a byte order mark, and would run a name that starts like a formula.
const FOR_SPREADSHEETS = {
  bom: true,
  escape_formulas: true,
  record_delimiter: "windows",
  quoted_match: /[\r\n;\t]/,
};

/** Streams a year's or a month's jobs to `res`, oldest first, as fast as the reader takes them. */
export async function exportEarnings({ db, clock }, provider, { year, month, tz }, res) {
  const period = year ?? month ?? monthOf(formatDate(clock.now(), tz));
  const span = year ? getYearRange(tz, year) : getMonthRange(tz, period);

  async function* records() {
    for await (const jobs of batchesOf((page) =>
      selectJobsForExport(db, provider.id, span, page),
    )) {
      yield* jobs.map((job) => Object.values(COLUMNS).map((cell) => cell(job, tz, clock.now())));
    }
  }

  const csv = stringify({ header: true, columns: Object.keys(COLUMNS), ...FOR_SPREADSHEETS });
  try {
    await pipeline(records, csv, res.attachment(`fourways-earnings-${period}.csv`));
  } catch (error) {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
