import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";

import { resolveDispute, respondToDispute } from "#test/support/disputes";

import { tapControls, waitForText } from "../support/actions.js";
import {
  addPartialRefund,
  createJob,
  createPastJobs,
  openDispute,
  saveCards,
  saveUncapturableCard,
} from "../support/setup.js";

const addResponse = (fixture) => respondToDispute(fixture, fixture.data.response);

const addDecision = (fixture) => resolveDispute(fixture.world, fixture, "153");

const deleteTrucker = ({ trucker }) => trucker.delete("/me");

function failPayouts({ world }) {
  world.processor.faults.add("payOut", "decline", Infinity);
  return runPayouts(world.context);
}

const DETAIL_PATH = "/request/:request";
const PAID_JOB = [saveCards, createJob("paid")];
const ANSWERED_DISPUTE = [...PAID_JOB, openDispute, addResponse, addPartialRefund];
const WITHHELD_EARNINGS = [createPastJobs, createJob("paid"), createJob("paid"), openDispute];

export const DISPUTE_CASES = [
  {
    name: "dispute-report",
    user: "trucker",
    path: DETAIL_PATH,
    setup: PAID_JOB,
    actions: [tapControls("Report a problem")],
    substates: { invalid: [tapControls("Send report")] },
  },
  {
    name: "dispute-open",
    user: "trucker",
    path: DETAIL_PATH,
    setup: ANSWERED_DISPUTE,
    substates: { withdraw: [tapControls("Withdraw my report")] },
  },
  {
    name: "dispute-provider",
    user: "provider",
    path: DETAIL_PATH,
    setup: [...PAID_JOB, openDispute],
    substates: { respond: [tapControls("Respond")] },
  },
  {
    name: "dispute-decided",
    user: "provider",
    path: DETAIL_PATH,
    setup: [...ANSWERED_DISPUTE, addDecision],
  },
  {
    name: "dispute-earnings",
    user: "provider",
    path: "/earnings",
    setup: [...WITHHELD_EARNINGS, failPayouts],
    substates: { payouts: [tapControls(/^Next payout/)] },
  },
  {
    name: "dispute-deletion",
    user: "provider",
    path: "/settings",
    setup: WITHHELD_EARNINGS,
    actions: [tapControls("Delete account"), waitForText("isn't payable yet")],
  },
  {
    name: "job-unpaid",
    user: "provider",
    path: DETAIL_PATH,
    setup: [saveUncapturableCard, createJob("completed"), deleteTrucker],
  },
];
