import { transact } from "#src/platform/context";
import { notFound } from "#src/platform/errors";

import { logOperatorAction } from "./activity-log.js";
import { markOperatorRemoved, upsertOperator } from "./operator-sql.js";

/** `operator` is `{ channel, address, name }`. Resolves to its id. */
export const addOperator = (context, actor, operator) =>
  transact(context, async (tx) => {
    const { id } = await upsertOperator(tx.db, operator, tx.clock.now());
    await logOperatorAction(tx, actor, "add_operator", { details: { operator_id: id } });
    return id;
  });

export const removeOperator = (context, actor, address) =>
  transact(context, async (tx) => {
    const operator = await markOperatorRemoved(tx.db, address, tx.clock.now());
    if (!operator) throw notFound("operator");
    await logOperatorAction(tx, actor, "remove_operator", {
      details: { operator_id: operator.id },
    });
  });
