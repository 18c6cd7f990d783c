import { STEP } from "#src/state/request-draft";

import { DetailsStep } from "./details-step.js";
import { ServiceStep } from "./service-step.js";
import { StepScreen } from "./step-screen.js";

export const stepScreens = {
  [STEP.service]: ServiceStep,

  [STEP.location]: StepScreen,

  [STEP.details]: DetailsStep,
};
