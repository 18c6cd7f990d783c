import { STEP } from "#src/state/request-draft";

import { DetailsStep } from "./details-step.js";
import { LocationStep } from "./location-step.js";
import { ServiceStep } from "./service-step.js";

export const stepScreens = {
  [STEP.service]: ServiceStep,

  [STEP.location]: LocationStep,

  [STEP.details]: DetailsStep,
};
