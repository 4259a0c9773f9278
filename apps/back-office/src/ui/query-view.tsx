import type { ReactNode } from 'react';
import type { Query } from '../data/use-query';
import { FailureBand } from './failure-band';
import { Loading } from './loading';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** Keeps the last data on screen when a refresh fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, failure, reload } = query;
  return (
    <>
      <FailureBand failure={failure} onRetry={() => void reload()} />
      {data === undefined ? !failure && <Loading /> : children(data)}
    </>
  );
}
