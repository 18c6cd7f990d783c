import { monthOf, sumOf } from "@fourways/domain/earnings";
import { getJobPayoutStatus } from "@fourways/domain/job-money";

import { formatDate, getDaysOfMonth, getMonthRange } from "#src/platform/calendar";
import { toPage } from "#src/platform/paging";

import { selectFirstJob, selectNewestJobs, sumJobsByDay, sumRefunds } from "./job-earnings-sql.js";

/** A job belongs to the day of its first capture, and so does whatever is later added or refunded. */
export async function listEarnings({ db, clock }, provider, { cursor, limit, tz, ...query }) {
  const today = formatDate(clock.now(), tz);
  const month = query.month ?? monthOf(today);
  const days = getDaysOfMonth(tz, month);
  const span = getMonthRange(tz, month);

  const [jobs, sums, refundedCents, firstJob] = await Promise.all([
    selectNewestJobs(db, provider.id, span, { cursor, limit: limit + 1 }),
    sumJobsByDay(db, provider.id, days),
    sumRefunds(db, provider.id, span),
    selectFirstJob(db, provider.id),
  ]);
  const total = (field) => sumOf(sums, field);
  const rows = jobs.map((job) => ({ ...job, payout_status: getJobPayoutStatus(job.entries) }));

  return {
    ...toPage(rows, limit, (job) => [job.earned_at, job.request_id]),
    month,
    month_total_cents: total("gross_cents") - total("fee_cents"),
    month_gross_cents: total("gross_cents"),
    month_fee_cents: total("fee_cents"),
    month_refunded_cents: refundedCents,
    job_count: total("job_count"),
    days: sums.map((day) => ({ date: day.date, net_cents: day.gross_cents - day.fee_cents })),
    today,
    first_month: monthOf(firstJob ? formatDate(firstJob.earned_at, tz) : today),
  };
}
