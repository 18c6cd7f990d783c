import { omitRoadAnswers } from "@fourways/domain/service-types/common-questions";

import { isAnotherPlace } from "./pin.js";

/** The patch that moves the draft's pin. Road answers describe one place, so they stay behind. */
export function changePlace(draft, { roadAnswers, ...place }) {
  const answers = isAnotherPlace(draft.place, place)
    ? omitRoadAnswers(draft.answers)
    : draft.answers;
  return { place, unplacedAddress: null, answers: { ...answers, ...roadAnswers } };
}
