import { isParty, isRetained } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

const messageColumns = sql`id, request_id, seq, sender_id, text, image_key, created_at`;

/** How many of the other party's messages the viewer has not read. */
export const buildUnreadCount = (request, viewerId) => sql`(
  select count(*) from chat_channels c join messages m using (request_id)
  where c.request_id = ${request}.id and m.sender_id <> ${viewerId}
    and m.seq > case ${viewerId}::uuid
      when ${request}.trucker_id then c.trucker_read_seq
      when ${request}.provider_id then c.provider_read_seq end
)`;

export const buildMessageCount = (request) =>
  sql`coalesce((select last_seq from chat_channels where request_id = ${request}.id), 0)`;

export const hasDeletedParty = (request) => sql`exists (
  select from users where id in (${request}.trucker_id, ${request}.provider_id) and deleted_at is not null
)`;

export const selectPartyState = (db, requestId) =>
  db.first(sql`
    select ${hasDeletedParty(sql`r`)} as party_deleted from service_requests r where id = ${requestId}`);

/** Gives the message its thread's next number. Resolves to nothing if its id is taken. */
export const insertMessage = (db, message) =>
  db.first(sql`
    with channel as (
      insert into chat_channels as c (request_id, last_seq) values (${message.request_id}, 1)
      on conflict (request_id) do update set last_seq = c.last_seq + 1
      returning request_id, last_seq
    )
    insert into messages (id, request_id, seq, sender_id, text, image_key, body_hash, created_at)
    select ${message.id}, request_id, last_seq, ${message.sender_id}, ${message.text},
      ${message.image_key}, ${message.body_hash}, ${message.created_at}
    from channel
    on conflict (id) do nothing
    returning ${messageColumns},
      (select display_name from users where users.id = sender_id) as sender_name`);

export const findMessage = (db, id) =>
  db.first(sql`select ${messageColumns} from messages where id = ${id}`);

export const findExistingMessage = (db, id) =>
  db.first(
    sql`select ${messageColumns}, sender_id as owner_id, body_hash from messages where id = ${id}`,
  );

export async function findLastSeq(db, requestId) {
  const channel = await db.first(
    sql`select last_seq from chat_channels where request_id = ${requestId}`,
  );
  return channel?.last_seq ?? 0;
}

/** The messages on one `side` of `seq`, "after" or "before", the nearest first. */
export const selectMessages = (db, requestId, { side, seq, limit }) =>
  db.all(sql`
    select ${messageColumns} from messages
    where request_id = ${requestId}
      ${side === "after" ? sql`and seq > ${seq} order by seq` : sql`and seq < ${seq} order by seq desc`}
    limit ${limit}`);

/** Moves a party's read mark forward, and resolves to the thread's `last_seq` if the mark moved. */
export function advanceReadMark(db, requestId, role, seq) {
  const mark = role === "trucker" ? sql`trucker_read_seq` : sql`provider_read_seq`;
  return db.first(sql`
    update chat_channels set ${mark} = least(${seq}, last_seq)
    where request_id = ${requestId} and ${mark} < least(${seq}, last_seq)
    returning last_seq`);
}

/** Empties what a deleted account said. The rows stay, so that the numbering has no holes. */
export const eraseMessages = (db, userId) =>
  db.run(sql`
    update messages m set text = null, image_key = null, body_hash = null
    from service_requests r
    where ${isParty(sql`r`, userId)} and not ${isRetained(sql`r.id`, userId)}
      and m.request_id = r.id and m.sender_id = ${userId}`);
