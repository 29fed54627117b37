import type { ReactElement } from 'react';
import { Notice } from '../../ui/notice';
import { describeError } from '../../ui/states';
import type { Reordering } from './reorder';

export function ReorderProblem({ reordering }: { reordering: Reordering }): ReactElement | null {
  const message = reordering.error ? describeError(reordering.error) : reordering.data;
  if (!message) return null;
  return (
    <Notice tone="warning" title="That order cannot be repeated now" message={message} announced />
  );
}
