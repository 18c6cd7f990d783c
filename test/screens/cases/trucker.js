import {
  describeBlowout,
  loseSignal,
  regainSignal,
  reviewAndSubmit,
} from "#test/browser/support/drafts";

import {
  abortRequests,
  declineAuthorization,
  departBeforeCancellation,
  dropSubmitResponse,
  fillField,
  pickPhotoFrom,
  tapControls,
  waitForText,
} from "../support/actions.js";
import { failHostedEntry, loseHold, stopAtBankCheck } from "../support/payment-setup.js";
import {
  addCheaperQuote,
  addPartialRefund,
  addPendingExtra,
  backOutOfJob,
  createJob,
  createPastJobs,
  createQuotedRequest,
  createTireRequest,
  expireRequest,
  passArrivalDeadline,
  runLate,
  saveCards,
  saveUncapturableCard,
  setUnavailable,
} from "../support/setup.js";

const DETAIL_PATH = "/request/:request";
const PAYMENT_PATH = "/request/:request/pay?quote=:quote";

export const TRUCKER_CASES = [
  {
    name: "home",
    path: "/home",
    hasNetworkStates: true,
    setup: [createPastJobs, createJob("en_route"), createQuotedRequest, addCheaperQuote],
  },
  { name: "home-empty", path: "/home" },
  {
    name: "home-draft",
    path: "/home",
    actions: [describeBlowout, tapControls("Back", "Back", "Back"), waitForText("Continue draft")],
  },
  {
    name: "new-request",
    path: "/home",
    actions: [tapControls("Get Help")],
    substates: {
      location: [tapControls("Tire service")],
      details: [
        tapControls("Confirm location", "Blowout", "Trailer rear, right"),
        pickPhotoFrom("Library"),
        waitForText("Uploaded"),
      ],
      review: [tapControls("Review")],
      unsent: [loseSignal, tapControls("Submit"), waitForText("Not sent")],
      discard: [tapControls("Discard")],
      "unsent-on-home": [tapControls("Close", "Back")],
      "replace-draft": [tapControls("Get Help")],
    },
  },
  {
    name: "home-no-fix",
    path: "/home",
    device: { position: { mode: "silent" } },
    actions: [waitForText("No GPS fix yet")],
  },
  {
    name: "new-request-no-gps",
    path: "/home",
    device: { position: { mode: "denied" } },
    actions: [tapControls("Tow")],
    substates: {
      suggestions: [fillField("Address, town or exit", "Walcott"), waitForText("Walcott, IA")],
      "nearest-town": [
        fillField("Address, town or exit", "I-40 mile marker 277 westbound"),
        fillField("Nearest town", "Santa Rosa NM"),
        waitForText("Santa Rosa, NM"),
      ],
      "road-answers": [tapControls("Santa Rosa, NM")],
      "confirm-pin": [tapControls("Confirm location")],
      schedule: [tapControls("Yes, use this pin", "Scheduled", /^Pick a day/)],
      details: [tapControls("Close", "Stuck", "More details")],
    },
  },
  {
    name: "new-request-mechanical",
    path: "/new-request",
    actions: [tapControls("Mechanical repair", "Confirm location", "More details")],
  },
  {
    name: "new-request-hose",
    path: "/new-request",
    actions: [tapControls("Hose repair", "Confirm location", "More details")],
  },
  {
    name: "new-request-already-sent",
    path: "/home",
    actions: [
      dropSubmitResponse,
      describeBlowout,
      reviewAndSubmit,
      waitForText("Assume nobody has been told yet"),
      tapControls("Edit request", "Edit details", "Slow leak"),
      reviewAndSubmit,
      regainSignal,
      waitForText("Your request was already sent"),
    ],
  },
  {
    name: "request",
    path: DETAIL_PATH,
    hasNetworkStates: true,
    setup: [createPastJobs, createQuotedRequest, addCheaperQuote],
    substates: {
      triangles: [tapControls(/triangles$/)],
      sort: [tapControls("Close", /^Sort/)],
      "quote-details": [tapControls(/^Details and reviews of .* Tire/)],
      cancel: [tapControls("Close", "Cancel")],
    },
  },
  {
    name: "request-empty",
    path: DETAIL_PATH,
    setup: [setUnavailable, createTireRequest],
    device: { push: { status: "undetermined" } },
  },
  {
    name: "request-assigned",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("assigned")],
    substates: {
      quote: [tapControls(/^Accepted quote/)],
      "cancel-too-late": [
        departBeforeCancellation,
        tapControls("Cancel", "Cancel request"),
        waitForText("just left"),
      ],
    },
  },
  {
    name: "request-late",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("en_route"), runLate],
  },
  {
    name: "request-overdue",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("en_route"), runLate, passArrivalDeadline],
    substates: { "no-show": [tapControls("Report no-show")] },
  },
  {
    name: "request-arrived",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("on_site")],
    substates: {
      "nobody-here": [tapControls("Nobody's here"), waitForText("You said nobody's here")],
      authorized: [tapControls("They're here, start work"), waitForText("Work authorized")],
    },
  },
  {
    name: "request-on-site",
    path: DETAIL_PATH,
    setup: [createPastJobs, createJob("on_site"), addPendingExtra],
    substates: { "call-off": [tapControls(/^Call off job/)] },
  },
  {
    name: "request-paid",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("paid"), addPartialRefund],
  },
  {
    name: "request-payment-failed",
    path: DETAIL_PATH,
    setup: [saveUncapturableCard, createJob("completed")],
    substates: { "pay-again": [tapControls("Pay again")] },
  },
  {
    name: "request-cancelled",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("assigned"), backOutOfJob],
  },
  {
    name: "payment",
    path: PAYMENT_PATH,
    hasNetworkStates: true,
    setup: [saveCards, createQuotedRequest],
    substates: {
      declined: [declineAuthorization, tapControls(/^Confirm and hold/), waitForText(/declined/)],
    },
  },
  {
    name: "payment-empty",
    path: PAYMENT_PATH,
    setup: [createQuotedRequest],
    substates: { "card-invalid": [tapControls("Add a card", "Save card")] },
  },
  {
    name: "payment-wallet",
    path: PAYMENT_PATH,
    setup: [saveCards, createQuotedRequest, failHostedEntry],
    substates: { failed: [tapControls("Wallet"), waitForText("The card wasn't saved")] },
  },
  {
    name: "home-bank-check",
    path: "/home",
    setup: [createQuotedRequest, stopAtBankCheck],
    substates: { payment: [tapControls(/^Finish your booking/)] },
  },
  {
    name: "request-unheld",
    path: DETAIL_PATH,
    setup: [saveCards, createJob("assigned"), loseHold],
    substates: { payment: [tapControls("Pick a card")] },
  },
  { name: "payment-expired", path: PAYMENT_PATH, setup: [createQuotedRequest, expireRequest] },
  {
    name: "rating",
    path: "/request/:request/rate",
    hasNetworkStates: true,
    setup: [saveCards, createJob("paid")],
    substates: { submitted: [tapControls("4 stars", "Submit rating"), waitForText("Thanks")] },
  },
  {
    name: "payment-methods",
    path: "/payment-methods",
    hasNetworkStates: true,
    setup: [saveCards],
    substates: { remove: [tapControls(/^Remove Mastercard/)] },
  },
  { name: "payment-methods-empty", path: "/payment-methods" },
  {
    name: "notifications-trucker",
    path: "/notifications",
    hasNetworkStates: true,
    setup: [saveCards, createJob("on_site"), addPendingExtra, createQuotedRequest, addCheaperQuote],
  },
  { name: "notifications-empty", path: "/notifications" },
  {
    name: "settings-trucker",
    path: "/settings",
    setup: [createTireRequest],
    device: { push: { status: "denied" } },
    substates: {
      "sign-out": [tapControls("Sign out")],
      "delete-account": [tapControls("Close", "Delete account")],
      "save-failed": [
        abortRequests("**/me/alerts"),
        tapControls("Close", "Alert me when the app is closed"),
        waitForText("That didn't save"),
      ],
      "edit-profile": [tapControls("Close", "Edit profile")],
    },
  },
];
