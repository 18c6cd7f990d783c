import { describeArrival } from "@fourways/domain/arrival-text";

import { formatJobMoment } from "#src/design/format";

/** "Fri 8:00 AM" or "in 35 min". */
export const formatArrival = (request, quote) =>
  describeArrival(request, quote, Date.now(), (time) => formatJobMoment(time, request));
