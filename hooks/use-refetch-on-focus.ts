import { useIsFocused } from "@react-navigation/native";
import type { QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { queryClient } from "@/lib/query/client";

/** For tabs and drawer screens, which stay mounted while others change their data. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const focused = useIsFocused();
  const refetch = useEffectEvent(
    () =>
      void queryClient.invalidateQueries(
        { queryKey },
        { cancelRefetch: false },
      ),
  );
  useEffect(() => {
    if (focused) refetch();
  }, [focused]);
}
