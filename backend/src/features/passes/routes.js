import { passLead, undoPass } from "./pass-lead.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/pass",
    summary: "Hide a lead, stop its alerts and withdraw any quote on it",
    actors: ["provider"],
    status: 204,
    handle: (context, { actor, params }) => passLead(context, actor, params.id),
  },
  {
    method: "delete",
    path: "/requests/:id/pass",
    summary: "Show a passed lead again",
    actors: ["provider"],
    status: 204,
    handle: (context, { actor, params }) => undoPass(context, actor, params.id),
  },
];
