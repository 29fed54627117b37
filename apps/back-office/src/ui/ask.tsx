import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Question<Answer> {
  title: string;
  body: ReactNode;
  /** Each label names its action, such as "Remove Sam". */
  choices: { label: string; answer: Answer; danger?: boolean }[];
  backLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  /** With the place of a choice, or none to go back. */
  close(chosen?: number): void;
}

const useQuestion = create<OpenQuestion | null>(() => null);

/** Resolves to `undefined` if the person goes back. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  useQuestion.getState()?.close();
  return new Promise((resolve) => {
    const close = (chosen: number = -1): void => {
      useQuestion.setState(null, true);
      resolve(question.choices[chosen]?.answer);
    };
    useQuestion.setState({ ...question, close }, true);
  });
}

export function QuestionDialog(): ReactNode {
  const question = useQuestion();
  return (
    <Modal
      opened={question !== null}
      title={question?.title}
      size={question && question.choices.length > 1 ? 'lg' : 'md'}
      onClose={() => question?.close()}
      transitionProps={{ duration: 0 }}
      zIndex={300}
    >
      {question && (
        <Stack>
          <div>{question.body}</div>
          <Group justify="flex-end" gap="sm">
            <Button variant="default" data-autofocus onClick={() => question.close()}>
              {question.backLabel ?? 'Go back'}
            </Button>
            {question.choices.map(({ label, danger }, place) => (
              <Button
                key={label}
                color={danger ? 'red' : undefined}
                onClick={() => question.close(place)}
              >
                {label}
              </Button>
            ))}
          </Group>
        </Stack>
      )}
    </Modal>
  );
}
