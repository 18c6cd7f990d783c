import { randomUUID } from "node:crypto";

import { TEST_CARDS } from "@fourways/dev/test-cards";

import { accept, addCard, advanceTo } from "#test/support/jobs";
import { newPhone } from "#test/support/people";
import { submitVerification } from "#test/support/verification";

/** Stages that only the console's rows need. Each plays on `from` a stage of the main path. */
export const CONSOLE_STAGES = {
  applied: {
    from: null,
    async play(job, { far }) {
      await submitVerification(far);
      job.provider = far;
    },
  },
  unpaid: {
    from: "quoted",
    async play(job, { owner }) {
      await addCard(owner, TEST_CARDS.captureFails);
      job.request = await accept(job);
      await advanceTo(job, "completed");
    },
  },
  reported: {
    from: "paid",
    async play(job, { owner, winner, operator }) {
      job.rating = await owner.post(`/requests/${job.request.id}/rating`, {
        stars: 1,
        comment: "Rude",
      });
      await winner.post("/reports", {
        subject: "comment",
        subject_id: job.rating.id,
        reason: "abuse",
      });
      [job.report] = (await operator.get(`/console/api/accounts/${owner.id}`)).reports;
    },
  },
};

const RECORDS_BY_COLLECTION = {
  jobs: (job) => job.request,
  accounts: (job) => job.provider,
  ratings: (job) => job.rating,
  reports: (job) => job.report,
  findings: () => ({ id: randomUUID() }),
};

const INPUTS = {
  "POST /console/api/sign-in": () => ({ body: { phone: newPhone() } }),
  "GET /console/api/jobs": () => ({ query: { q: "Dana" } }),
  "GET /console/api/accounts": () => ({ query: { q: "Dana" } }),
  "GET /console/api/photos/:key": (job) => ({ params: { key: job.photo.storage_key } }),
  "GET /console/api/photos/:key (chat)": (job) => ({ params: { key: job.chatImage.storage_key } }),
  "POST /console/api/jobs/:id/refund": () => ({
    body: { id: randomUUID(), amount_cents: 500, reason: "Late" },
  }),
  "POST /console/api/jobs/:id/resolve": () => ({ body: { refund_cents: 500, note: "Late" } }),
};

/** A call on a record takes its id, and a POST on one takes a reason. */
export function getConsoleInput(call, job) {
  const collection = call.match(/\/(\w+)\/:id/)?.[1];
  return {
    ...(collection && { params: { id: RECORDS_BY_COLLECTION[collection](job).id } }),
    ...(collection && call.startsWith("POST") && { body: { reason: "Checked by phone" } }),
    ...INPUTS[call]?.(job),
  };
}
