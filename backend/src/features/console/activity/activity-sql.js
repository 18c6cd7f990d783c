import { buildOperatorName } from "#src/features/operators/operator-sql";
import { empty, sql } from "#src/platform/database";

import { buildUserName } from "../fragments-sql.js";

const buildNameOfOperator = (operatorId) =>
  sql`(select ${buildOperatorName(sql`o`)} from operators o where o.id = ${operatorId})`;

export const selectOperatorActions = (db, { request_id, user_id, cursor, limit }) =>
  db.all(sql`
    select id, action, reason, request_id, user_id, created_at,
      ${buildNameOfOperator(sql`a.operator_id`)} as operator_name,
      (select number::text from service_requests where id = a.request_id),
      coalesce(${buildUserName(sql`a.user_id`)},
        ${buildNameOfOperator(sql`(a.details ->> 'operator_id')::uuid`)}) as subject_name,
      (details ->> 'amount_cents')::bigint as amount_cents
    from operator_actions a
    where id < ${cursor ?? Number.MAX_SAFE_INTEGER}
      ${request_id ? sql`and request_id = ${request_id}` : empty}
      ${user_id ? sql`and user_id = ${user_id}` : empty}
    order by id desc limit ${limit + 1}`);
