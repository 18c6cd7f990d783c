import { after, hasPassed, MINUTE } from "@fourways/domain/time";

import { formatJobMoment } from "#src/design/format";

/** The two lines that both parties read while the provider is awaited. */
export function describeExpectedArrival(request, now) {
  const { expected_at, promised_at } = request;
  const isOverdue = hasPassed(after(expected_at, MINUTE), now);
  return {
    expected: `${isOverdue ? "Was expected" : "Expected"} ${formatJobMoment(expected_at, request, now)}`,
    promised:
      expected_at === promised_at
        ? "As quoted"
        : `Promised ${formatJobMoment(promised_at, request, now)}`,
  };
}
