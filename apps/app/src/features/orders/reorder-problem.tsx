import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';
import { describeError } from '../../ui/states';
import type { useReorder } from './reorder';

interface ReorderProblemProps {
  reordering: ReturnType<typeof useReorder>;
}

export function ReorderProblem({ reordering }: ReorderProblemProps): ReactElement | null {
  const message = reordering.error ? describeError(reordering.error) : reordering.data;
  if (!message) return null;
  return (
    <Notice tone="warning" title="That order cannot be repeated now" message={message} announced />
  );
}
