import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { lockRequestAs } from "#src/features/requests/request-access";
import { getPartyIds, publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound, wrongRole } from "#src/platform/errors";

import { findDispute, findExistingDispute, updateResponse } from "./dispute-sql.js";
import { closeDisputes, DISPUTE_ALERT_KEY, markAnswered } from "./dispute-state.js";

const createClosedError = () => conflict("dispute_closed", "This report is already closed.");

/** Saves the provider's one response. Repeating it changes nothing. */
export const respondToDispute = (context, actor, disputeId, { response }) =>
  changeDispute(context, actor, disputeId, "work", async (tx, request, dispute) => {
    if (dispute.response === response) return;
    if (dispute.closed_at) throw createClosedError();
    if (dispute.response) {
      throw conflict("already_responded", "You've already responded. Add anything else in chat.");
    }

    await updateResponse(tx.db, dispute.id, response);
    await markAnswered(tx, [dispute]);
    await recordEvent(tx, actor, request, "respond_to_dispute", { dispute_id: dispute.id });
    publishChange(tx, request, "dispute");

    await cancelAlerts(tx.db, request.id, DISPUTE_ALERT_KEY);
    const otherPartyIds = getPartyIds(request).filter((id) => id !== actor.id);
    await notifyUsers(tx, request, otherPartyIds, {
      title: "The provider responded to the report",
      body: response,
      payerAlert: alertText`The provider responded to the report.`,
    });
  });

/** Only its reporter can withdraw a dispute. Repeating that changes nothing. */
export const withdrawDispute = (context, actor, disputeId) =>
  changeDispute(context, actor, disputeId, "dispute", async (tx, request, dispute) => {
    if (dispute.owner_id !== actor.id) throw wrongRole("Only whoever reported it can withdraw it.");
    if (dispute.outcome === "withdrawn") return;
    if (dispute.closed_at) throw createClosedError();
    await closeDisputes(tx, actor, request, [dispute], { outcome: "withdrawn" });
  });

/** Runs `change` under the lock of the dispute's request, and resolves to the changed dispute. */
const changeDispute = (context, actor, disputeId, permission, change) =>
  transact(context, async (tx) => {
    const unlocked = await findDispute(tx.db, disputeId);
    if (!unlocked) throw notFound("report");
    const request = await lockRequestAs(tx, actor, unlocked.request_id, permission);
    await change(tx, request, await findExistingDispute(tx.db, disputeId));
    return findDispute(tx.db, disputeId);
  });
