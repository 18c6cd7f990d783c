import { readAnswers } from "@fourways/domain/service-types/answers";
import { getOwnWords } from "@fourways/domain/service-types/description";
import { factsOf, summaryOf } from "@fourways/domain/service-types/read-back";

import { invalid } from "#src/platform/errors";

/** Checks a new request's type and answers, and returns the copy of them that the request keeps. */
export function resolveService(type, form) {
  if (!type) throw invalid({ service_type: "Pick one of the listed services." });
  if (!type.active) {
    throw invalid({ service_type: `${type.label} is no longer offered. Pick another service.` });
  }

  const { answers, problems } = readAnswers(type, form.answers, form);
  if (Object.keys(problems).length > 0) throw invalid(problems);

  return {
    service_label: type.label,
    service_icon: type.icon,
    answers,
    facts: factsOf(type, answers),
    summary: summaryOf(type, answers),
    own_words: getOwnWords(type, answers, form.description),
  };
}
