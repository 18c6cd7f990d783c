import { STARTING_TYPES } from "@fourways/domain/service-types/starting-types";
import { SECOND } from "@fourways/domain/time";
import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

// Long enough that the steps of one form share a call.
const FRESH_FOR = 30 * SECOND;

const UNKNOWN_TYPE = {
  label: "Roadside service",
  icon: "wrench",
  default_urgency: "emergency",
  questions: [],
  presets: [],
};

/**
 * Every type, retired ones too: as the server last gave them, or else the bundled six. A screen that
 * offers the choice of them passes `refresh`, so that a type just added is there.
 */
export function useServiceTypes({ refresh } = {}) {
  const { api } = usePorts();
  const { data } = useQuery({
    queryKey: queryKeys.serviceTypes,
    queryFn: () => api.get("/service-types", { include: "form" }),
    staleTime: refresh ? 0 : FRESH_FOR,
  });
  return data ?? STARTING_TYPES;
}

/** A type that this phone has yet to hear of asks nothing, and can still be requested and quoted. */
export const useServiceType = (code) =>
  useServiceTypes().find((type) => type.code === code) ?? { ...UNKNOWN_TYPE, code };
