import {
  getDriverEnding,
  getEndingFee,
  getMinutesLate,
  getNoShowTime,
} from "@fourways/domain/endings";
import { getAcceptedQuote } from "@fourways/domain/lifecycle";
import { formatMinutes } from "@fourways/domain/time";

import { Column } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { Text } from "#src/components/text";
import { dotted, formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";
import { describeExpectedArrival } from "#src/screens/request/describe-expected-arrival";

function describeFreeExit(request, now) {
  const action = getDriverEnding(request, now);
  if (getEndingFee(action, request, getAcceptedQuote(request), now) === 0) {
    return "Free to cancel now";
  }
  return `Free to cancel at ${formatJobMoment(getNoShowTime(request), request, now)}`;
}

/** When the provider is expected and, once they are late, when leaving becomes free. */
export function ExpectedArrival({ request, note }) {
  const now = useNow();
  const { expected, promised } = describeExpectedArrival(request, now);
  const minutesLate = getMinutesLate(request, now);

  return (
    <>
      <Column gap="none">
        <Text variant="price">{expected}</Text>
        <Text variant="caption">{dotted(promised, note)}</Text>
      </Column>
      {minutesLate > 0 && (
        <Notice
          icon="clock"
          announcement={`Your provider is late. ${describeFreeExit(request, now)}`}
          message={`${formatMinutes(minutesLate)} late. ${describeFreeExit(request, now)}`}
        />
      )}
    </>
  );
}
