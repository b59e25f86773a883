import type { ReactNode } from "react";
import { ErrorState } from "./error-state";
import { Skeleton } from "./skeleton";

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeletonRows?: number;
  /** Left out where the caller shows the data itself. */
  children?: (data: Data) => ReactNode;
}

/** Shows data whenever there is some, even if refreshing it failed; otherwise loading or the error. */
export function QueryView<Data>({ query, skeletonRows, children }: Props<Data>) {
  if (query.data !== undefined) return children?.(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton rows={skeletonRows} />;
}
