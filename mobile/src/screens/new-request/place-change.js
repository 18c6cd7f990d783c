import { omitRoadAnswers } from "@fourways/domain/service-types/common-questions";

import { isAnotherPlace } from "#src/services/pin";

/** The patch that moves the draft's pin. Road answers describe one place, so they stay behind. */
export function changePlace(draft, place) {
  if (!isAnotherPlace(draft.place, place)) return { place };
  return { place, answers: omitRoadAnswers(draft.answers) };
}
