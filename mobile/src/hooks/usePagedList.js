import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsSignedIn } from "../stores/sessionStore";

/** CardList's props for a list that the server pages. `field` names the items in each page. */
export function usePagedList(queryKey, fetchPage, field) {
  const { data, failureReason, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsSignedIn(),
  });
  // An item whose status changed since the last page can come again on the next.
  const items = data?.pages.flatMap((page) => page[field]);
  return {
    data: items && [...new Map(items.map((item) => [item.id, item])).values()],
    error: failureReason,
    onEndReached: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}
