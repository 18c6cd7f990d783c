import { DAY } from "@fourways/domain/time";
import estimateTimeZone from "@photostructure/tz-lookup";
import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

/**
 * The time zone of a draft's place. The server has the exact boundaries. Without signal the phone's
 * own small table stands, which can be wrong near a zone's border.
 */
export function useDraftTimeZone({ urgency, place }) {
  const { lat, lng } = place ?? {};
  const { api } = usePorts();
  const { data } = useQuery({
    queryKey: queryKeys.timeZone(lat, lng),
    queryFn: () => api.get("/time-zone", { lat, lng }),
    enabled: urgency === "scheduled" && Boolean(place),
    staleTime: DAY,
  });
  if (!place) return Intl.DateTimeFormat().resolvedOptions().timeZone;
  return data?.time_zone ?? estimateTimeZone(lat, lng);
}
