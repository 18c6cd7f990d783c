import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

const TYPING_PAUSE_MS = 200;
const SHORTEST_QUERY = 2;

/** Suggestions for what is being typed. The last ones stay up until `isCurrent` ones arrive. */
export function usePlaceSuggestions(typed, near) {
  const { api } = usePorts();
  const text = typed.trim();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(setQuery, TYPING_PAUSE_MS, text);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.geocode(query),
    queryFn: async () => {
      if (query.length < SHORTEST_QUERY) return [];
      const body = { query, near: near ? { lat: near.lat, lng: near.lng } : undefined };
      return (await api.post("/geocode", body)).items;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    isOpen: text.length >= SHORTEST_QUERY,
    isCurrent: query === text && !isFetching,
    matches: data ?? [],
    error,
    refetch,
  };
}

/** The words for a point. With no point it asks nothing. */
export function useAddressOf(point) {
  const { api } = usePorts();
  const { lat, lng } = point ?? {};
  return useQuery({
    queryKey: queryKeys.reverse(lat, lng),
    queryFn: () => api.get("/reverse", { lat, lng }),
    enabled: Boolean(point),
    gcTime: 0,
  });
}
