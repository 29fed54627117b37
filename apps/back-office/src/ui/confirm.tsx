import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { createStore } from '../api/store';

interface Question {
  title: string;
  body: ReactNode;
  /** Names the action, such as "Remove Sam". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asking = createStore<(Question & { answer(yes: boolean): void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  asking.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      asking.set(null);
      resolve(yes);
    };
    asking.set({ ...question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const question = asking.useValue();
  return (
    <Modal
      opened={question !== null}
      title={question?.title}
      onClose={() => question?.answer(false)}
      transitionProps={{ duration: 0 }}
      zIndex={300}
    >
      {question && (
        <Stack>
          <div>{question.body}</div>
          <Group justify="flex-end">
            <Button variant="default" data-autofocus onClick={() => question.answer(false)}>
              {question.cancelLabel ?? 'Go back'}
            </Button>
            <Button
              color={question.danger ? 'red' : undefined}
              onClick={() => question.answer(true)}
            >
              {question.confirmLabel}
            </Button>
          </Group>
        </Stack>
      )}
    </Modal>
  );
}
