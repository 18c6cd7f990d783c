import { sql } from "#src/platform/database";

/** `blockerId` and `blockedId` are values or SQL expressions. */
export const hasBlocked = (blockerId, blockedId) =>
  sql`exists (select from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;

/** Whether either party of a job has blocked the other. */
export async function isPairBlocked(db, { trucker_id, provider_id }) {
  const { is_blocked } = await db.first(sql`
    select ${hasBlocked(trucker_id, provider_id)} or ${hasBlocked(provider_id, trucker_id)} as is_blocked`);
  return is_blocked;
}
