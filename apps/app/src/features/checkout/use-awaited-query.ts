import type { UseQueryResult } from '@tanstack/react-query';
import { useCafes } from '../../state/cafes';
import { useMenu } from '../../state/menu';
import { useSite } from '../../state/site';

/** The first thing that paying at a cafe needs and has not got, if there is one. */
export function useAwaitedQuery(cafeId: string | null): UseQueryResult<unknown> | undefined {
  return [useSite(), useCafes(), useMenu(cafeId)].find(({ data }) => data === undefined);
}
