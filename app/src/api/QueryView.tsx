import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { SWRResponse } from 'swr';
import { SkeletonList } from '../ui/Skeleton';
import { StateView } from '../ui/StateView';
import { NetworkError } from './api-client';
import { describeError } from './describe-error';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isUnreachable = error instanceof NetworkError;
  return (
    <StateView
      icon={isUnreachable ? CloudOff : TriangleAlert}
      tone="warning"
      title={isUnreachable ? 'No connection' : 'Couldn’t load this'}
      message={describeError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: SWRResponse<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included, or else its loading or error state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.mutate()} />;
  return skeleton;
}
