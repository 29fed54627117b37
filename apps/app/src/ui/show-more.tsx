import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './button';
import { ErrorNotice } from './states';

interface ShowMoreProps {
  label: string;
  query: UseInfiniteQueryResult<unknown>;
}

/** The foot of a list that comes a page at a time. */
export function ShowMore({ label, query }: ShowMoreProps): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        label={label}
        variant="neutral"
        size="small"
        busy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
