import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type QueryKey,
} from "@tanstack/react-query";
import { useMemo } from "react";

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

type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** A list that the server gives a page at a time. */
export const pagesQuery = <Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
) =>
  infiniteQueryOptions({
    queryKey,
    // Null, since undefined would not survive the offline cache's JSON.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
  });

/** The pages loaded so far as one list, ready for `PagedList`. */
export function usePages<Item>(
  options: ReturnType<typeof pagesQuery<Item>>,
): Pages<Item> {
  const query = useInfiniteQuery(options);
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
