import type { AdminCafe } from '@cafe/contract/admin/cafes';
import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useApi } from '../api/api';
import { EmptyState, QueryState } from '../ui/states';

/** Loads the cafe that the address names. */
export function WithCafe({ children }: { children(cafe: AdminCafe): ReactNode }): ReactNode {
  const { cafeId } = useParams();
  return (
    <QueryState query={useApi('GET /api/admin/cafes')}>
      {({ cafes }) => {
        const cafe = cafes.find(({ id }) => id === cafeId);
        return cafe ? children(cafe) : <EmptyState icon={Store} title="There is no such cafe" />;
      }}
    </QueryState>
  );
}
