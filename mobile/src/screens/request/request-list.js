import { QueryList, section } from "#src/components/query-list";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";
import { useOwnRequests } from "#src/hooks/use-requests";

import { RequestRow } from "./request-row.js";

/** A trucker's requests or a provider's jobs, grouped as Active and Past. */
export function RequestList({ header, empty }) {
  const query = useOwnRequests();
  const role = useUser()?.role;
  const now = useNow();
  const { active = [], past = [] } = query.data ?? {};

  return (
    <QueryList
      query={query}
      items={[...section("Active", active), ...section("Past", past)]}
      renderItem={(request) => <RequestRow request={request} role={role} now={now} />}
      header={header}
      empty={empty}
    />
  );
}
