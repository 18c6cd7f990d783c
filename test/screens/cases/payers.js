import { TEST_CARDS } from "@fourways/dev/test-cards";

import { fillField, tapControls, waitForText } from "../support/actions.js";
import { addPayer, bookAsCompany } from "../support/payer-setup.js";
import { addPendingExtra, createQuotedRequest, saveCards } from "../support/setup.js";

const DETAIL_PATH = "/request/:request";

export const PAYER_CASES = [
  {
    name: "payer-ask",
    path: `${DETAIL_PATH}/pay?quote=:quote`,
    setup: [saveCards, createQuotedRequest],
    substates: { sent: [tapControls(/^Ask my company/), waitForText("Waiting for your company")] },
  },
  {
    name: "payer-started",
    path: DETAIL_PATH,
    setup: [createQuotedRequest, addPayer()],
    substates: { revoke: [tapControls("Revoke link")] },
  },
  {
    name: "payer-extra",
    path: DETAIL_PATH,
    setup: [bookAsCompany("on_site"), addPendingExtra],
    substates: { "own-card": [tapControls("Use my own card")] },
  },
  {
    name: "payer-debt",
    path: DETAIL_PATH,
    setup: [bookAsCompany("completed", TEST_CARDS.captureFails)],
  },
  {
    name: "payer-receipt",
    path: `${DETAIL_PATH}/receipt`,
    setup: [bookAsCompany("paid")],
    substates: {
      billing: [tapControls(/^Billing details/), fillField("VIN", "3AKJHHDR5LSLM4471")],
      saved: [tapControls("Save"), waitForText("3AKJHHDR5LSLM4471")],
    },
  },
  {
    name: "payer-invoice-details",
    user: "provider",
    path: "/settings",
    actions: [tapControls(/^Invoice details/), fillField("Legal name", "QC Tire Holdings LLC")],
    substates: {
      invalid: [tapControls("Save"), waitForText("Enter the street address.")],
      saved: [
        fillField("Street address", "410 Kimberly Rd, Davenport, IA 52806"),
        tapControls("Save"),
        waitForText("QC Tire Holdings LLC"),
      ],
    },
  },
].map((screenCase) => ({ user: "trucker", ...screenCase }));
