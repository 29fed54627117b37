import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { CircleAlert, Users } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { describeError, refusalOf } from '../api/errors';
import { confirm } from './confirm';
import type { SaveForm } from './use-save-form';

interface FormProps<Values> {
  of: SaveForm<Values>;
  submitLabel: string;
  /** More buttons, after the one that saves. */
  actions?: ReactNode;
  /** Whether to ask before leaving the page with unsaved changes. */
  guarded?: boolean;
  children: ReactNode;
}

export function Form<Values>({
  of,
  submitLabel,
  actions,
  guarded = true,
  children,
}: FormProps<Values>): ReactNode {
  const element = useRef<HTMLFormElement>(null);
  const refusal = refusalOf(of.error);
  useEffect(() => {
    if (refusal) element.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [refusal]);
  const unsaved = guarded && of.form.isDirty();

  return (
    <form
      ref={element}
      onSubmit={(event) => {
        event.preventDefault();
        event.stopPropagation();
        of.submit();
      }}
    >
      <Stack>
        {children}
        <Stack gap="sm" className="save-bar">
          {refusal?.code === 'edit_conflict' ? (
            <Conflict resolve={of.resolveConflict} />
          ) : (
            of.error && (
              <Alert color="red" icon={<CircleAlert />}>
                {describeError(of.error)}
              </Alert>
            )
          )}
          <Group gap="sm">
            <Button type="submit" loading={of.saving}>
              {submitLabel}
            </Button>
            {actions}
          </Group>
        </Stack>
      </Stack>
      {unsaved && <LeaveGuard isDirty={of.form.isDirty} />}
    </form>
  );
}

function Conflict({ resolve }: { resolve(keepMine: boolean): void }): ReactNode {
  return (
    <Alert color="yellow" icon={<Users />} title="Someone else changed this while you were editing">
      <Text size="sm" mb="sm">
        Nothing was saved, and what you typed is still here. Put your changes on top of theirs,
        check the result and save again, or drop yours.
      </Text>
      <Group gap="sm">
        <Button variant="default" size="sm" onClick={() => resolve(true)}>
          Keep my changes
        </Button>
        <Button variant="default" size="sm" onClick={() => resolve(false)}>
          Use their version
        </Button>
      </Group>
    </Alert>
  );
}

/** Asks before typed changes are thrown away. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Leave without saving?',
    body: 'Your changes have not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

function LeaveGuard({ isDirty }: { isDirty(): boolean }): null {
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
