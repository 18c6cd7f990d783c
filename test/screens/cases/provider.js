import { fillField, tapControls, waitForText } from "../support/actions.js";
import { chargeBack, loseHold } from "../support/payment-setup.js";
import {
  addApprovedExtra,
  addPartialRefund,
  addPendingExtra,
  callOffJob,
  cancelRequest,
  createJob,
  createPastJobs,
  createQuotedRequest,
  createRepairRequest,
  createScheduledJob,
  createTireRequest,
  createTowRequest,
  rateJob,
  reportAbsence,
  runLate,
  saveCards,
  sendMessages,
  setUnavailable,
} from "../support/setup.js";

const DETAIL_PATH = "/request/:request";

export const PROVIDER_CASES = [
  {
    name: "leads",
    path: "/leads",
    hasNetworkStates: true,
    setup: [createTowRequest, createRepairRequest, createQuotedRequest],
    substates: { "go-off-duty": [tapControls("Available"), waitForText("Stop taking leads?")] },
  },
  {
    name: "leads-empty",
    path: "/leads",
    substates: { "off-duty": [tapControls("Available"), waitForText("Off duty")] },
  },
  {
    name: "lead",
    path: DETAIL_PATH,
    hasNetworkStates: true,
    setup: [createPastJobs, createTireRequest],
  },
  {
    name: "lead-empty",
    path: DETAIL_PATH,
    setup: [createTowRequest],
    substates: { "add-line": [tapControls("Add line")], "edit-line": [tapControls("Towed miles")] },
  },
  {
    name: "lead-quoted",
    path: DETAIL_PATH,
    setup: [createQuotedRequest],
    substates: { withdraw: [tapControls("Withdraw or change")] },
  },
  {
    name: "lead-invalid",
    path: DETAIL_PATH,
    setup: [createRepairRequest],
    actions: [tapControls("Send quote")],
  },
  { name: "lead-cancelled", path: DETAIL_PATH, setup: [createQuotedRequest, cancelRequest] },
  { name: "lead-unavailable", path: DETAIL_PATH, setup: [createTireRequest, setUnavailable] },
  {
    name: "jobs",
    path: "/jobs",
    hasNetworkStates: true,
    setup: [createPastJobs, createJob("en_route")],
  },
  { name: "jobs-empty", path: "/jobs" },
  {
    name: "job",
    path: DETAIL_PATH,
    hasNetworkStates: true,
    setup: [saveCards, createJob("en_route")],
    substates: { "back-out": [tapControls("Back out")] },
  },
  {
    name: "job-late",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("en_route"), runLate],
    substates: { "update-arrival": [tapControls("Update arrival", "20 minutes")] },
  },
  {
    name: "job-scheduled",
    path: DETAIL_PATH,
    setup: [saveCards, createScheduledJob],
    substates: { "leave-early": [tapControls("En route")] },
  },
  {
    name: "job-nobody-here",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("on_site"), reportAbsence],
    substates: { "truck-gone": [tapControls("Can't finish?", "Truck is gone")] },
  },
  {
    name: "job-on-site",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("on_site"), addApprovedExtra, addPendingExtra],
    substates: {
      "add-extra": [tapControls("Add extra work")],
      complete: [tapControls("Close", "Complete"), fillField("Final amount", "640.00")],
      "cannot-repair": [tapControls("Close", "Can't finish?", "Can't repair it")],
    },
  },
  {
    name: "job-paid",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("paid"), rateJob, addPartialRefund],
    substates: { refund: [tapControls(/^Give a refund/)] },
  },
  {
    name: "job-unheld",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("assigned"), loseHold],
    substates: { leave: [tapControls("En route")] },
  },
  {
    name: "job-charged-back",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("paid"), chargeBack],
  },
  {
    name: "job-cancelled",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("en_route"), callOffJob],
  },
  {
    name: "earnings",
    path: "/earnings",
    hasNetworkStates: true,
    setup: [createPastJobs, createJob("paid"), addPartialRefund],
    substates: {
      month: [tapControls(/^Month/)],
      export: [tapControls("Close", "Export")],
      payouts: [tapControls("Close", /^(Next payout|Payouts)/)],
      job: [tapControls("Close", /^Tire service, Sep 8/)],
    },
  },
  { name: "earnings-empty", path: "/earnings" },
  {
    name: "notifications-provider",
    path: "/notifications",
    setup: [saveCards, createJob("en_route"), sendMessages, createTowRequest, createQuotedRequest],
  },
  {
    name: "settings-provider",
    path: "/settings",
    hasNetworkStates: true,
    substates: { "edit-profile": [tapControls("Edit profile")] },
  },
];
