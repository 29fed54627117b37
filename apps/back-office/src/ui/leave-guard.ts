import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ask } from './ask';

/** Asks before typed changes are thrown away. */
export function confirmDiscard(): Promise<true | undefined> {
  return ask({
    title: 'Leave without saving?',
    body: 'Your changes have not been saved.',
    choices: [{ label: 'Discard changes', answer: true, danger: true }],
    backLabel: 'Keep editing',
  });
}

export function LeaveGuard({ isDirty }: { isDirty(): boolean }): null {
  useBeforeUnload((event) => event.preventDefault());
  const { proceed, reset } = useBlocker(
    ({ currentLocation, nextLocation }) =>
      isDirty() && currentLocation.pathname !== nextLocation.pathname,
  );
  useEffect(() => {
    if (proceed) void confirmDiscard().then((leave) => (leave ? proceed() : reset?.()));
  }, [proceed, reset]);
  return null;
}
