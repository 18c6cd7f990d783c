import { rejectVerification } from "@fourways/backend/features/verification/decide-verification";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";

import { suspend, verify } from "#test/support/trust";
import { submitVerification } from "#test/support/verification";

import { fillField, pickPhotoFrom, tapControls, waitForText } from "../support/actions.js";
import {
  addCheaperQuote,
  createJob,
  createPastJobs,
  createQuotedRequest,
  createTireRequest,
  saveCards,
  TIRE_PHOTO,
} from "../support/setup.js";

const sendSubmission = ({ provider }) =>
  submitVerification(provider, { insurance_expires_on: "2028-03-31", photo: TIRE_PHOTO });

const approveProvider = ({ world, provider }) => verify(world, provider);

const rejectProvider = ({ world, provider }) =>
  rejectVerification(world.context, COMMAND_LINE_ACTOR, provider.id, {
    reason: "The certificate names another business.",
  });

const suspendUser = (role) => (fixture) => suspend(fixture.world, fixture[role]);

const blockTrucker = ({ provider, request }) =>
  provider.post("/blocks", { subject: "chat", subject_id: request.id });

const VERIFICATION = { user: "provider", path: "/verification" };

export const TRUST_CASES = [
  {
    ...VERIFICATION,
    name: "verification",
    hasNetworkStates: true,
    substates: {
      invalid: [tapControls("Send for review")],
      filled: [
        fillField("Insurance expires", "3/31/28"),
        fillField("Legal business name", "Exit 284 Road Service LLC"),
        fillField("Street address", "410 5th St, Durant, IA 52747"),
        pickPhotoFrom("Library"),
        waitForText("Photo added"),
      ],
      pending: [tapControls("Send for review"), waitForText("In review")],
    },
  },
  { ...VERIFICATION, name: "verification-rejected", setup: [sendSubmission, rejectProvider] },
  {
    name: "verified-settings",
    user: "provider",
    path: "/settings",
    setup: [sendSubmission, approveProvider],
    substates: {
      details: [tapControls(/^Verified/)],
      rename: [tapControls("Back", "Edit profile"), fillField("Business name", "QC Tire")],
    },
  },
  {
    name: "verified-lead",
    user: "provider",
    path: "/request/:request",
    setup: [approveProvider, createTireRequest],
    substates: {
      report: [tapControls("Report this request")],
      reported: [tapControls("Spam or fake", "Send report"), waitForText("Report sent")],
      block: [tapControls("Block this driver")],
    },
  },
  {
    name: "verified-quote",
    user: "trucker",
    path: "/request/:request",
    setup: [approveProvider, createPastJobs, createQuotedRequest, addCheaperQuote],
  },
  {
    name: "blocked-accounts",
    user: "provider",
    path: "/blocked-accounts",
    hasNetworkStates: true,
    setup: [saveCards, createJob("assigned"), blockTrucker],
    substates: { empty: [tapControls(/^Unblock/), waitForText("You haven't blocked anyone")] },
  },
  { name: "suspended-home", user: "trucker", path: "/home", setup: [suspendUser("trucker")] },
  { name: "suspended-leads", user: "provider", path: "/leads", setup: [suspendUser("provider")] },
];
