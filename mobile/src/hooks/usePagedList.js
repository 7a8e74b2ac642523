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
  return {
    data: data?.pages.flatMap((page) => page[field]),
    error: failureReason,
    onEndReached: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}
