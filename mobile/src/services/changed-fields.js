import { hashKey } from "@tanstack/react-query";

/** The top-level fields of `values` that differ from `baseline`, compared as JSON with sorted keys. */
export const pickChangedFields = (values, baseline) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => hashKey([value]) !== hashKey([baseline[name]]),
    ),
  );
