import { sql } from "#src/platform/database";

export const updateUnpaidJob = (db, request, reason, waivedCents) =>
  db.run(sql`
    update service_requests
    set unpaid_reason = ${reason}, waived_cents = waived_cents + ${waivedCents},
      ended_at = ${request.ended_at}
    where id = ${request.id}`);
