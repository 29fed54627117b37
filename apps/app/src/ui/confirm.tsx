import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Confirming loses something. */
  destructive?: boolean;
}

const useAsked = create<{ question: Question; answer: (yes: boolean) => void } | null>(() => null);

/** Asks in a dialog, and resolves with whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsked.setState(null, true);
      resolve(yes);
    };
    useAsked.setState({ question, answer }, true);
  });
}

export function ConfirmHost(): ReactElement | null {
  const asked = useAsked();
  if (!asked) return null;
  const { question, answer } = asked;
  const buttons = (
    <>
      <Button
        label={question.confirmLabel}
        variant={question.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={question.cancelLabel} variant="neutral" onPress={() => answer(false)} />
    </>
  );
  return (
    <Dialog title={question.title} onClose={() => answer(false)} footer={buttons}>
      <Text>{question.message}</Text>
    </Dialog>
  );
}
