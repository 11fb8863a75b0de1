import { queryOptions, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { deliverLocally } from "@/lib/device/push-gateway";
import { canWord } from "@/lib/notices/wording";
import { KEPT_OFFLINE, queryClient } from "@/lib/query/client";
import { sendWhenConnected, useOutbox } from "@/lib/writes/outbox";
import type { Notice } from "@/shared/contract";

const SEEN = "notices seen";

async function fetchNotices(signal: AbortSignal): Promise<Notice[]> {
  const notices = (await api("GET /me/notices", { signal })).items.filter(
    canWord,
  );
  deliverLocally({ type: "notices", notices });
  return notices;
}

const noticesQuery = queryOptions({
  ...KEPT_OFFLINE,
  queryKey: ["notices"],
  queryFn: ({ signal }) => fetchNotices(signal),
});

/** Fetches the notices and rings the new ones, with or without a screen. */
export async function checkNotices(): Promise<void> {
  await queryClient.prefetchQuery(noticesQuery);
}

/** Dismissed here, but not yet known to the server. */
const idsWaiting = (outbox = useOutbox.getState()): string[] | undefined =>
  (outbox[SEEN]?.request.body as { ids: string[] } | undefined)?.ids;

/** The unseen ones, newest first. */
export function useNotices(): Notice[] {
  const { data = [] } = useQuery({ ...noticesQuery, staleTime: Infinity });
  const dismissed = useOutbox(idsWaiting);
  return data.filter(({ id }) => !dismissed?.includes(id));
}

/** They go at once, with or without a signal. */
export function markNoticesSeen(ids: readonly string[]): void {
  if (ids.length === 0) return;
  const body = { ids: [...new Set([...(idsWaiting() ?? []), ...ids])] };
  sendWhenConnected(SEEN, "POST /me/notices/seen", { body }, ["notices"]);
  queryClient.setQueryData(noticesQuery.queryKey, (notices) =>
    notices?.filter(({ id }) => !ids.includes(id)),
  );
}
