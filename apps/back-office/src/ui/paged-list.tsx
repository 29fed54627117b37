import { Stack, VisuallyHidden } from '@mantine/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BusyButton } from './busy-button';
import { ErrorNotice, QueryState } from './states';

interface PagedListProps<Page, Entry> {
  queryKey: readonly unknown[];
  fetchPage(before: string | undefined): Promise<Page>;
  entriesOf(page: Page): Entry[];
  empty: ReactNode;
  children(entries: Entry[]): ReactNode;
}

/** Shows an endpoint that takes `before` and replies with `next`, a page at a time. */
export function PagedList<Page extends { next: string | null }, Entry>({
  queryKey,
  fetchPage,
  entriesOf,
  empty,
  children,
}: PagedListProps<Page, Entry>): ReactNode {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page) => page.next,
    select: ({ pages }) => pages.flatMap(entriesOf),
    placeholderData: keepPreviousData,
  });
  const stale = query.isPlaceholderData;
  return (
    <QueryState query={query}>
      {(entries) => (
        <Stack gap="sm">
          <div aria-busy={stale}>{entries.length === 0 ? empty : children(entries)}</div>
          <VisuallyHidden role="status">
            {!stale && `${entries.length} shown${query.hasNextPage ? ', and there are more' : ''}`}
          </VisuallyHidden>
          <ErrorNotice error={query.error} />
          {query.hasNextPage && (
            <BusyButton
              variant="default"
              mx="auto"
              mb="xs"
              busy={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              Show more
            </BusyButton>
          )}
        </Stack>
      )}
    </QueryState>
  );
}
