import { STEP } from "#src/state/request-draft";

import { StepScreen } from "./step-screen.js";

export const stepScreens = {
  [STEP.service]: StepScreen,

  [STEP.location]: StepScreen,

  [STEP.details]: StepScreen,
};
