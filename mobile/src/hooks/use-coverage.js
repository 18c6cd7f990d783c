import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

/** How many providers cover a position, once that is known. */
export function useCoverage({ lat, lng }) {
  const { api } = usePorts();
  // Rounded to about a hundred yards, so that a wandering fix does not ask again.
  const spot = { lat: lat.toFixed(3), lng: lng.toFixed(3) };
  const { data } = useQuery({
    queryKey: queryKeys.coverage(spot),
    queryFn: () => api.get("/coverage", spot),
    placeholderData: keepPreviousData,
  });
  return data?.providers;
}
