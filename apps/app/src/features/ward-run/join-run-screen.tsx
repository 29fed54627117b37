import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { replace } from '../../navigation/go';
import { forgetOldVisitor } from '../../state/run-visitor';
import { useLinkSecret } from '../../state/shared-link';
import { enterRun } from '../../state/ward-run';
import { LinkState } from '../../ui/link-state';

/** Where a run's link leads. It may be a ward's computer, so yesterday's visitor goes first. */
export function JoinRunScreen(): ReactElement {
  const link = useLinkSecret();
  const query = useQuery({
    queryKey: ['join-run', link],
    queryFn: () => {
      forgetOldVisitor();
      return enterRun(link);
    },
    gcTime: 0,
  });
  const runId = query.data;
  useEffect(() => {
    if (runId) replace('WardRun', { runId });
  }, [runId]);
  return <LinkState title="Ward run" query={query} />;
}
