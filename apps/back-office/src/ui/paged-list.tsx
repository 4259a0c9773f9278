import type { ReactNode } from 'react';
import type { Query } from '../data/use-query';
import { Pager } from './pager';
import { QueryView } from './query-view';

interface PagedListProps<Item> {
  query: Query<{ items: Item[]; nextCursor: string | null }>;
  cursors: string[];
  onCursorsChange: (cursors: string[]) => void;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const { query, cursors, onCursorsChange, emptyState, children } = props;
  return (
    <>
      <QueryView query={query}>
        {({ items }) => (items.length > 0 ? children(items) : emptyState)}
      </QueryView>
      <Pager
        cursors={cursors}
        nextCursor={query.data?.nextCursor ?? null}
        onChange={onCursorsChange}
      />
    </>
  );
}
