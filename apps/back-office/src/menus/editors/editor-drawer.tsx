import { Drawer } from '@mantine/core';
import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { BusyButton } from '../../ui/busy-button';
import { Form } from '../../ui/form';
import { confirmDiscard } from '../../ui/leave-guard';
import type { SaveForm } from '../../ui/use-save-form';
import { type Part, useArchiving } from '../use-menu';

type OpenForm = RefObject<{ isDirty(): boolean } | null>;

const OpenFormContext = createContext<OpenForm | null>(null);

interface EditorDrawerProps {
  /** `null` closes it. */
  title: string | null;
  size?: 'lg' | 'xl';
  onClose(): void;
  children: ReactNode;
}

/** Holds an `EditorForm`, and asks before closing on its unsaved changes. */
export function EditorDrawer({
  title,
  size = 'xl',
  onClose,
  children,
}: EditorDrawerProps): ReactNode {
  const form: OpenForm = useRef(null);
  const [asking, setAsking] = useState(false);
  const close = async (): Promise<void> => {
    setAsking(true);
    if (!form.current?.isDirty() || (await confirmDiscard())) onClose();
    // Later, so that the Escape that dismissed the question does not raise it again.
    setTimeout(() => setAsking(false));
  };
  return (
    <Drawer
      opened={title !== null}
      title={title}
      size={size}
      onClose={close}
      closeOnEscape={!asking}
      transitionProps={{ exitDuration: 0 }}
    >
      <OpenFormContext value={form}>{children}</OpenFormContext>
    </Drawer>
  );
}

interface EditorFormProps<Values> {
  of: SaveForm<Values>;
  /** What is being edited, if it exists yet and so can be archived. */
  part?: Part;
  actions?: ReactNode;
  onDone(): void;
  children: ReactNode;
}

export function EditorForm<Values>({
  of,
  part,
  actions,
  onDone,
  children,
}: EditorFormProps<Values>): ReactNode {
  useImperativeHandle(use(OpenFormContext), () => of.form);
  const archiving = useArchiving();
  const archive = async (target: Part): Promise<void> => {
    if (of.form.isDirty() && !(await confirmDiscard())) return;
    archiving.mutate(target, { onSuccess: onDone });
  };
  return (
    <Form
      of={of}
      guarded
      submitLabel="Save"
      actions={
        <>
          {actions}
          {part && (
            <BusyButton
              variant="subtle"
              color="red"
              ml="auto"
              busy={archiving.isPending}
              onClick={() => archive(part)}
            >
              {part.archived ? 'Restore' : 'Archive'}
            </BusyButton>
          )}
        </>
      }
    >
      {children}
    </Form>
  );
}
