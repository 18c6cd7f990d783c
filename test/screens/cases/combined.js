// Requests on which several features each add a card or a button.

import { sendInquiry } from "#test/support/requests";

import { loseHold, stopAtBankCheck } from "../support/payment-setup.js";
import {
  addCheaperQuote,
  addPendingExtra,
  callOffJob,
  createJob,
  createQuotedRequest,
  openDispute,
  runLate,
  saveCards,
  saveUncapturableCard,
} from "../support/setup.js";

const askInWords = ({ provider, request }) =>
  sendInquiry(provider, request, { text: "Is the rim damaged?" });

const DISPUTED_ON_SITE = [saveCards, createJob("on_site"), addPendingExtra, openDispute];

export const COMBINED_CASES = [
  {
    name: "combined-open",
    user: "trucker",
    setup: [createQuotedRequest, addCheaperQuote, askInWords, stopAtBankCheck],
    device: { push: { status: "undetermined" } },
  },
  {
    name: "combined-late-unheld",
    user: "trucker",
    setup: [saveCards, createJob("en_route"), runLate, loseHold],
  },
  { name: "combined-on-site-trucker", user: "trucker", setup: DISPUTED_ON_SITE },
  { name: "combined-on-site-provider", user: "provider", setup: DISPUTED_ON_SITE },
  {
    name: "combined-unpaid-fee",
    user: "trucker",
    setup: [saveUncapturableCard, createJob("en_route"), callOffJob],
  },
].map((screenCase) => ({ path: "/request/:request", ...screenCase }));
