import { summarizeJobMoney } from "@fourways/domain/job-money";

import { Pill } from "#src/components/pill";
import { StatusPill } from "#src/components/status-pill";

/** The request's status, unless its money has since made that misleading. */
export function RequestPill({ request }) {
  const { mark } = summarizeJobMoney(request);
  return mark ? <Pill {...mark} /> : <StatusPill status={request.status} />;
}
