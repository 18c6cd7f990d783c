import { markMethodsRemoved } from "#src/features/payments/method-sql";
import { clearCardsFromPayments } from "#src/features/payments/payment-sql";
import { lockRequest } from "#src/features/requests/request-access";
import { incrementVersion } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import {
  anonymizePayer,
  selectErasablePayers,
  selectPayersWithUnneededCards,
} from "./cleanup-sql.js";

/** Removes each payer's cards once nothing more can be owed on them. */
export const removePayerCards = (context) =>
  sweepRows(
    context,
    (page) => selectPayersWithUnneededCards(context.db, context.clock.now(), page),
    ({ id }) => markMethodsRemoved(context.db, id, context.clock.now()),
  );

/** Erases the personal data of each payer whose token has ended. */
export const erasePayers = (context) =>
  sweepRows(
    context,
    (page) => selectErasablePayers(context.db, context.clock.now(), page),
    (payer) => transact(context, (tx) => erasePayer(tx, payer)),
  );

async function erasePayer(tx, { id, request_id }) {
  const request = await lockRequest(tx, request_id);
  if (!(await anonymizePayer(tx.db, id, tx.clock.now()))) return;
  await markMethodsRemoved(tx.db, id, tx.clock.now());
  await clearCardsFromPayments(tx.db, id);
  await incrementVersion(tx, request);
}
