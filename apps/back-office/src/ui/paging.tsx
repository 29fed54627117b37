import { Button, Stack } from '@mantine/core';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from './states';

/** Reads an endpoint that takes `before` and replies with `next`. Its data is the pages so far. */
export function usePages<Page extends { next: string | null }>(
  key: readonly unknown[],
  fetchPage: (before: string | undefined) => Promise<Page>,
): UseInfiniteQueryResult<Page[]> {
  return useInfiniteQuery({
    queryKey: ['pages', ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page) => page.next,
    select: ({ pages }) => pages,
    placeholderData: keepPreviousData,
  });
}

export function ShowMore({ query }: { query: UseInfiniteQueryResult<unknown> }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Stack align="center" mt="md">
      <ErrorNotice error={query.error} />
      <Button
        variant="default"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        Show more
      </Button>
    </Stack>
  );
}
