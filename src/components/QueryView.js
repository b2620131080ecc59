import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders a query's loading state, its error with a retry, or `children(data)`. */
export default function QueryView({query, skeletonHeights, children}) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.isPending ? (
    <Skeleton heights={skeletonHeights} />
  ) : (
    children(query.data)
  );
}
