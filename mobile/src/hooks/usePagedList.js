import { useInfiniteQuery } from "@tanstack/react-query";

/** CardList's props for a list that the server pages. `field` names the items in each page. */
export function usePagedList(queryKey, fetchPage, field) {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  return {
    data: data?.pages.flatMap((page) => page[field]),
    error,
    onRetry: refetch,
    onEndReached: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}
