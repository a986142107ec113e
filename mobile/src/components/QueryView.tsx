import type { ReactNode } from 'react';

import type { ApiError } from '@/services/errors';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch: () => unknown };
  /** What to say when the thing is missing, or no longer this person's to see. */
  gone?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data, cached or fresh, or else why there is none. */
export function QueryView<Data>({
  query: { data, error, refetch },
  gone = 'It may have been removed, or it is no longer shared with you.',
  children,
}: QueryViewProps<Data>) {
  if (error?.gone) {
    return (
      <EmptyState icon="eye-off-outline" tone="neutral" title="Not here any more" message={gone} />
    );
  }
  if (data !== undefined) return children(data);
  return error ? (
    <ErrorState message={error.message} onRetry={() => refetch()} />
  ) : (
    <LoadingState />
  );
}
