import { answerInquiry, editRequest, postRequest, sendInquiry } from "#test/support/requests";

import { fillField, tapControls, waitForText } from "../support/actions.js";
import { addCheaperQuote, createQuotedRequest, createTireRequest } from "../support/setup.js";

const DETAIL_PATH = "/request/:request";
const OWN_WORDS = { text: "Is there room to work on the right side?" };

const askDriver = (body) => (fixture) => sendInquiry(fixture.provider, fixture.request, body);

async function answerInWords(fixture) {
  await answerInquiry(fixture.trucker, await askDriver(OWN_WORDS)(fixture), "Yes, about six feet");
}

const changeSize = ({ trucker, request }) =>
  editRequest(trucker, request, { answers: { size: "11R24.5" } });

async function createBareTow(fixture) {
  fixture.request = await postRequest(fixture.trucker, {
    description: "Truck won't move.",
    answers: { problem: "wont_move" },
  });
}

const TRUCKER_CASES = [
  {
    name: "inquiry-choice",
    path: DETAIL_PATH,
    setup: [createQuotedRequest, addCheaperQuote, askDriver({ question_key: "load" })],
    substates: { answered: [tapControls("Loaded"), waitForText("Added after this quote")] },
  },
  {
    name: "inquiry-words",
    path: DETAIL_PATH,
    setup: [createTireRequest, askDriver(OWN_WORDS)],
    substates: {
      report: [tapControls("Report this question")],
      block: [tapControls("Block this provider")],
    },
  },
  {
    name: "inquiry-photo",
    path: DETAIL_PATH,
    setup: [createBareTow, askDriver({ question_key: "photo" })],
  },
  { name: "inquiry-suggestions", path: DETAIL_PATH, setup: [createBareTow] },
  {
    name: "inquiry-edit-request",
    path: `${DETAIL_PATH}/edit`,
    setup: [createQuotedRequest],
    substates: {
      warning: [tapControls("Flat", "Save changes"), waitForText("Withdraw 1 quote?")],
      pin: [tapControls("Not now", "Move the pin")],
    },
  },
];

const PROVIDER_CASES = [
  {
    name: "inquiry-lead",
    path: DETAIL_PATH,
    setup: [createTireRequest, answerInWords, askDriver({ question_key: "replacement" })],
    substates: {
      facts: [tapControls(/^Details: /)],
      ask: [tapControls("Ask the driver")],
      passed: [tapControls("Close", "Pass"), waitForText("You passed on a lead")],
    },
  },
  {
    name: "inquiry-lead-changed",
    path: DETAIL_PATH,
    setup: [createQuotedRequest, changeSize],
    substates: {
      tax: [tapControls("Add line", "Sales tax"), fillField("Sales tax percent", "8.25")],
      "custom-line": [tapControls("Add line", "Something else", /is a credit$/)],
    },
  },
];

export const INQUIRY_CASES = [
  ...TRUCKER_CASES.map((screenCase) => ({ user: "trucker", ...screenCase })),
  ...PROVIDER_CASES.map((screenCase) => ({ user: "provider", ...screenCase })),
];
