import { loseSignal } from "#test/browser/support/drafts";

import { fillField, pickPhotoFrom, tapControls, waitForText } from "../support/actions.js";
import {
  addApprovedExtra,
  addPartialRefund,
  completeJob,
  createJob,
  createTireRequest,
  saveCards,
  sendMessages,
  signInOtherPhones,
} from "../support/setup.js";

export const SHARED_CASES = [
  { name: "welcome", path: "/welcome" },
  {
    name: "sign-in",
    path: "/sign-in",
    substates: {
      invalid: [
        tapControls("Email"),
        fillField("Email address", "dana@"),
        tapControls("Send code"),
      ],
    },
  },
  {
    name: "sign-in-code",
    path: "/sign-in?email=dana.reyes.night.dispatch@mississippivalleyfreight.example",
    substates: { rejected: [fillField("Code", "000000"), waitForText("Sign-in failed")] },
  },
  {
    name: "role-choice",
    user: "newUser",
    path: "/role",
    substates: {
      "trucker-profile": [tapControls("Trucker")],
      "provider-profile": [tapControls("Back", "Provider")],
      "provider-profile-invalid": [tapControls("Save")],
    },
  },
  {
    name: "chat",
    user: "trucker",
    path: "/request/:request/chat",
    hasNetworkStates: true,
    setup: [saveCards, createJob("en_route"), sendMessages],
    substates: {
      "photo-viewer": [tapControls("Photo from you")],
      "photo-source": [tapControls("Close", "Add a photo")],
      "photo-preview": [pickPhotoFrom("Choose from library"), waitForText("Send photo")],
      unsent: [tapControls("Close"), loseSignal, tapControls("Send: How far out are you?")],
    },
  },
  {
    name: "chat-empty",
    user: "provider",
    path: "/request/:request/chat",
    setup: [saveCards, createJob("assigned")],
  },
  {
    name: "receipt",
    user: "trucker",
    path: "/request/:request/receipt",
    hasNetworkStates: true,
    setup: [saveCards, createJob("on_site"), addApprovedExtra, completeJob, addPartialRefund],
  },
  {
    name: "signed-in-phones",
    user: "trucker",
    path: "/settings",
    setup: [signInOtherPhones],
    actions: [tapControls("Signed-in phones"), waitForText("Pixel 8")],
    substates: {
      "signed-out": [
        tapControls("Sign out other phones"),
        waitForText("No other phone is signed in."),
      ],
    },
  },
  {
    name: "emergency-banner",
    user: "provider",
    path: "/jobs",
    substates: {
      shown: [(_phone, fixture) => createTireRequest(fixture), waitForText("Emergency lead")],
    },
  },
  { name: "not-found", path: "/unknown" },
];
