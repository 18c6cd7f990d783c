import { QUEUE_LIMIT } from "@fourways/domain/operator-queue";
import { keepPreviousData } from "@tanstack/react-query";
import { create } from "zustand";

import { LIVE, useConsoleQuery } from "#console/queries.js";

export const useQueueLimit = create(() => QUEUE_LIMIT.default);

/** The sidebar and the Queue page share this query. A hidden tab keeps its count current. */
export const useQueue = () =>
  useConsoleQuery("/queue", {
    ...LIVE,
    search: { limit: useQueueLimit() },
    refetchIntervalInBackground: true,
    placeholderData: keepPreviousData,
  });

/** The part of `queue` that is of `kind`, or all of it. */
export function filterQueue(queue, kind) {
  const isIncluded = (itemKind) => !kind || itemKind === kind;
  return {
    items: queue.items.filter((item) => isIncluded(item.kind)),
    isTruncated: queue.truncated_kinds.some(isIncluded),
  };
}

export function formatQueueCount(queue, kind) {
  const { items, isTruncated } = filterQueue(queue, kind);
  return `${items.length}${isTruncated ? "+" : ""}`;
}
