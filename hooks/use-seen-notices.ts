import { useEffect } from "react";
import { markNoticesSeen, useNotices } from "@/lib/data/notices";
import type { Notice } from "@/shared/contract";
import { useConnection } from "./use-connection";
import { useInView } from "./use-in-view";

/** For a screen that tells some news by itself: those notices count as seen while it is in view and current. */
export function useSeenNotices(isTold: (notice: Notice) => boolean): void {
  const inView = useInView();
  const current = useConnection() === "online";
  const ids = useNotices()
    .filter(isTold)
    .map(({ id }) => id)
    .join(" ");
  useEffect(() => {
    if (inView && current && ids) markNoticesSeen(ids.split(" "));
  }, [inView, current, ids]);
}
