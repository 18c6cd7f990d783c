import { useMutation, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePagedQuery } from "./use-paged-query.js";
import { usePorts } from "./use-ports.js";

export function useSendReport() {
  const { api } = usePorts();
  return useMutation({ mutationFn: (report) => api.post("/reports", report) });
}

export const useBlocks = () => usePagedQuery({ queryKey: queryKeys.blocks, path: "/blocks" });

// A block changes leads, quotes, comments and the agenda, so everything is fetched again.
function useBlockChange(mutationFn, onChanged) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      onChanged?.();
      return queryClient.invalidateQueries();
    },
  });
}

export function useBlockAuthor(onBlocked) {
  const { api } = usePorts();
  return useBlockChange((target) => api.post("/blocks", target), onBlocked);
}

export function useUnblock() {
  const { api } = usePorts();
  return useBlockChange((blockId) => api.delete(`/blocks/${blockId}`));
}
