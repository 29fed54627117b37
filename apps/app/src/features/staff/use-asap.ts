import type { Cafe } from '@cafe/contract/cafes';
import { isStillToMake } from '@cafe/domain/ticket-lines';
import { useEffect, useRef } from 'react';
import { refreshCafes, useCafes } from '../../state/cafes';
import type { HeldQueue } from './queue-query';

/** The wait that customers are being shown, asked for again whenever the workload changes. */
export function useAsap({ cafeId, tickets }: HeldQueue): Cafe['asap'] | undefined {
  const workload = tickets.filter(({ status }) => isStillToMake(status)).length;
  const asked = useRef(workload);
  useEffect(() => {
    if (asked.current !== workload) void refreshCafes();
    asked.current = workload;
  }, [workload]);
  return useCafes().data?.cafes.find(({ id }) => id === cafeId)?.asap;
}
