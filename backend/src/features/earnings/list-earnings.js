import { monthOf, sumOf } from "@fourways/domain/earnings";

import { formatDate, getDaysOfMonth, getMonthRange } from "#src/platform/calendar";
import { toPage } from "#src/platform/paging";

import { selectFirstJob, selectNewestJobs, sumJobsByDay } from "./job-earnings-sql.js";

/** A job belongs to the day of its first capture, and so does whatever is later added or refunded. */
export async function listEarnings({ db, clock }, provider, { cursor, limit, tz, ...query }) {
  const today = formatDate(clock.now(), tz);
  const month = query.month ?? monthOf(today);
  const days = getDaysOfMonth(tz, month);

  const [jobs, sums, firstJob] = await Promise.all([
    selectNewestJobs(db, provider.id, getMonthRange(tz, month), { cursor, limit: limit + 1 }),
    sumJobsByDay(db, provider.id, days),
    selectFirstJob(db, provider.id),
  ]);
  const total = (field) => sumOf(sums, field);

  return {
    ...toPage(jobs, limit, (job) => [job.earned_at, job.request_id]),
    month,
    month_total_cents: total("gross_cents") - total("fee_cents"),
    month_gross_cents: total("gross_cents"),
    month_fee_cents: total("fee_cents"),
    job_count: total("job_count"),
    days: sums.map((day) => ({ date: day.date, net_cents: day.gross_cents - day.fee_cents })),
    today,
    first_month: monthOf(firstJob ? formatDate(firstJob.earned_at, tz) : today),
  };
}
