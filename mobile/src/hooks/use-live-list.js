import { useQueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { usePagedQuery } from "./use-paged-query.js";

/** As `usePagedQuery`, for a list that events change. A hidden screen refetches it on its return. */
export function useLiveList(options) {
  const { queryKey } = options;
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const refetchIfInvalidated = useEffectEvent(() => {
    if (!queryClient.getQueryState(queryKey)?.isInvalidated) return;
    queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
  });
  useEffect(() => navigation.addListener("focus", () => refetchIfInvalidated()), [navigation]);

  return usePagedQuery({ ...options, isVisible: navigation.isFocused });
}
