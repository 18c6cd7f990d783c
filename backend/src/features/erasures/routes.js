import * as z from "zod";

import { selectDeletionState } from "./erasure-sql.js";

export const routes = [
  {
    method: "get",
    path: "/accounts/:id/deletion",
    summary: "Whether an account was deleted, for a signed-out phone that still holds its drafts",
    isPublic: true,
    response: z.strictObject({ deleted: z.boolean().describe("False for an unknown id too") }),
    handle: ({ db }, { params }) => selectDeletionState(db, params.id),
  },
];
