import { isEnded } from "@fourways/domain/lifecycle";

import { queryKeys } from "./query-keys.js";
import { patchQueryData, refreshQueries } from "./refresh-queries.js";

// A hidden list is refetched only when it is next shown, which may be with no signal. These
// functions keep its saved rows current until then.

const patchPages = (queryClient, queryKey, updatePage) =>
  patchQueryData(queryClient, queryKey, (list) => ({ ...list, pages: list.pages.map(updatePage) }));

function updateRow(row, request) {
  if (row.id !== request.id || row.version >= request.version) return row;
  const quote_count = request.quotes.filter(({ status }) => status === "pending").length;
  const fields = Object.entries({ ...request, quote_count }).filter(([key]) => key in row);
  return { ...row, ...Object.fromEntries(fields) };
}

/** Removes a request that is no longer open from the leads, and from what is pending. */
export function removeOpenRows(queryClient, requestId) {
  const isKept = ({ id, status }) => id !== requestId || status !== "open";
  patchQueryData(queryClient, queryKeys.leads, (list) => {
    if (list.pages.every(({ items }) => items.every(isKept))) return list;
    const removeRow = (page) => ({
      ...page,
      items: page.items.filter(isKept),
      total: page.total - 1,
    });
    return { ...list, pages: list.pages.map(removeRow) };
  });
  patchPages(queryClient, queryKeys.notifications, (page) => ({
    ...page,
    pending: page.pending.filter(isKept),
  }));
}

/** Copies `request` into its rows. A list that should have a row for it, and has none, is refetched. */
export function updateRequestRows(queryClient, request) {
  const updateRows = (rows) => rows.map((row) => updateRow(row, request));
  for (const group of ["active", "past"]) {
    const queryKey = queryKeys.requestList(group);
    patchPages(queryClient, queryKey, (page) => ({ ...page, items: updateRows(page.items) }));
  }
  patchPages(queryClient, queryKeys.notifications, (page) => ({
    ...page,
    active: updateRows(page.active).filter(({ status }) => !isEnded(status)),
  }));
  if (request.status !== "open") removeOpenRows(queryClient, request.id);

  function refreshIfMissing(queryKey, field) {
    const rows = queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page[field]);
    if (rows?.every(({ id }) => id !== request.id)) refreshQueries(queryClient, [queryKey]);
  }
  // A lead has no `trucker_id`.
  if (isEnded(request.status) || !request.trucker_id) return;
  refreshIfMissing(queryKeys.requestList("active"), "items");
  if (request.provider_id) refreshIfMissing(queryKeys.notifications, "active");
}
