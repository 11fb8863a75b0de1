import { useInfiniteQuery, type QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";
import { KEPT_OFFLINE } from "@/lib/query/client";

type Page<Item> = { items: Item[]; nextCursor?: string; total?: number };

export type Pages<Item> = {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  total: number | undefined;
  error: unknown;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
};

/** A list that the server gives a page at a time, ready for `PagedList`. */
export function usePages<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keptOffline = false } = {},
): Pages<Item> {
  const query = useInfiniteQuery({
    ...(keptOffline && KEPT_OFFLINE),
    queryKey,
    // Null, since undefined would not survive the offline cache's JSON.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;

  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    total: pages?.[0]?.total,
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: async () => {
      if (!query.hasNextPage) return;
      // Let a refetch of the loaded pages finish, rather than cancel it or be swallowed by it.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      await query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: query.refetch,
  };
}
