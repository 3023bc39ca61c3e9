/** The fields of a TanStack query result that the kit reads. */
export type QueryState<Data = unknown> = {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  isPaused: boolean;
  refetch: () => Promise<{ isError: boolean }>;
};

/** The paging fields are present only on an infinite query result. */
export type ListQueryState = QueryState & {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
};
