import { operator } from "./books.js";
import { paidJob } from "./earnings.js";

export const reportProblem = ({ trucker, request }, fields) =>
  trucker.post(`/requests/${request.id}/disputes`, {
    reason: "not_fixed",
    description: "The new tire was flat again by Des Moines.",
    ...fields,
  });

/** As `paidJob`, with the driver's open `dispute`. */
export async function createDisputedJob(world, given) {
  const job = await paidJob(world, given);
  return { ...job, dispute: await reportProblem(job) };
}

export const respondToDispute = ({ provider, dispute }, response = "It held air when we left.") =>
  provider.post(`/disputes/${dispute.id}/response`, { response });

export const withdrawDispute = ({ trucker, dispute }) =>
  trucker.post(`/disputes/${dispute.id}/withdraw`);

/** Runs `disputes resolve`. `refund` is typed dollars. */
export const resolveDispute = (world, { request }, refund, note = "The valve stem was reused.") =>
  operator(world, `disputes resolve ${request.number}`, { refund, note });
