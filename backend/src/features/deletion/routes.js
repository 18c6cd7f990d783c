import * as z from "zod";

import { deleteAccount, previewDeletion } from "./delete-account.js";

const deletionResponse = z.strictObject({
  running_jobs: z.int().describe("Deletion is refused while there are any"),
  open_requests: z.int(),
  pending_quotes: z.int(),
  due_cents: z.int().describe("What a trucker still owes"),
  unpayable_cents: z.int().describe("What a provider is owed, with no payout account to take it"),
  balance_cents: z.int().describe("A provider's, as in `GET /payouts`"),
  held_cents: z.int(),
  frozen_cents: z.int(),
  retained_jobs: z.int().describe("Jobs whose evidence stays until their hold or dispute ends"),
  address_retention_days: z
    .int()
    .nullable()
    .describe("For how long a new account on this address would inherit a debt or a suspension"),
});

export const routes = [
  {
    method: "get",
    path: "/me/deletion",
    summary: "What deleting the account would end, and what it would leave unsettled",
    actors: ["newcomer", "trucker", "provider"],
    response: deletionResponse,
    handle: (context, { actor }) => previewDeletion(context, actor),
  },
  {
    method: "delete",
    path: "/me",
    summary: "Delete the account, unless it has a job under way",
    actors: ["newcomer", "trucker", "provider"],
    status: 204,
    handle: (context, { actor }) => deleteAccount(context, actor),
  },
];
