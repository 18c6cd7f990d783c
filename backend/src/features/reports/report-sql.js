import { sql } from "#src/platform/database";

/** A repeat updates the reporter's open report on the same subject and author. */
export const upsertReport = (db, reporterId, report, now) =>
  db.run(sql`
    insert into reports (reporter_id, reported_id, subject, request_id, rating_id, reason,
      description, created_at)
    values (${reporterId}, ${report.author_id}, ${report.subject}, ${report.request_id},
      ${report.rating_id}, ${report.reason}, ${report.description}, ${now})
    on conflict (reporter_id, request_id, subject, reported_id) where closed_at is null do update
    set reason = excluded.reason, description = coalesce(excluded.description, reports.description)`);

export const countReportsSince = (db, reporterId, since) =>
  db.first(sql`
    select count(*), min(created_at) as oldest from reports
    where reporter_id = ${reporterId} and created_at > ${since}`);

export const lockReport = (db, id) =>
  db.first(sql`select reported_id, request_id, closed_at from reports where id = ${id} for update`);

export const updateClosedAt = (db, id, now) =>
  db.run(sql`update reports set closed_at = ${now} where id = ${id}`);
