import { signInSchema } from "@fourways/domain/schemas/accounts";
import * as z from "zod";

import { deleteOperatorSession } from "./session-sql.js";
import { redeemOperatorCode, sendOperatorCode } from "./sign-in.js";

export const routes = [
  {
    method: "post",
    path: "/console/api/sign-in",
    summary: "Send a code to an operator's address, or trade that code for a 12-hour token",
    isPublic: true,
    body: signInSchema,
    response: z.union([
      z.strictObject({ sent_to: z.string() }).describe("With status 202, for any address"),
      z.strictObject({ token: z.string(), name: z.string() }),
    ]),
    otherStatus: 202,
    async handle(context, { body: { phone, email, code }, req, res }) {
      const identity = { channel: phone ? "phone" : "email", address: phone ?? email };
      if (code) return redeemOperatorCode(context, identity, code, req.ip);

      await sendOperatorCode(context, identity, req.ip);
      res.status(202);
      return { sent_to: identity.address };
    },
  },
  {
    method: "post",
    path: "/console/api/sign-out",
    summary: "End an operator's sign-in",
    actors: ["operator"],
    status: 204,
    async handle({ db }, { actor }) {
      await deleteOperatorSession(db, actor.token_hash);
    },
  },
];
