export interface QueryStatus {
  isLoading: boolean;
  /** Null while there is data to show, even if the latest refetch failed. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

interface QueryResult {
  data: unknown;
  error: Error | null;
  isFetching: boolean;
  isEnabled: boolean;
  refetch(): Promise<unknown>;
}

export function getQueryStatus(result: QueryResult): QueryStatus {
  const { refetch } = result;
  if (result.data !== undefined) {
    return { isLoading: false, error: null, refetch };
  }
  const error = result.isFetching ? null : result.error;
  return { isLoading: result.isEnabled && error === null, error, refetch };
}
