import { Button, type ButtonProps, Loader } from '@mantine/core';
import type { ReactNode } from 'react';

interface BusyButtonProps extends ButtonProps {
  busy: boolean;
  type?: 'submit';
  onClick?(): void;
}

/** Mantine's own `loading` disables the button, which drops the keyboard's focus. */
export function BusyButton({ busy, onClick, leftSection, ...props }: BusyButtonProps): ReactNode {
  return (
    <Button
      {...props}
      aria-disabled={busy}
      leftSection={busy ? <Loader size={18} color="currentColor" /> : leftSection}
      onClick={busy ? undefined : onClick}
    />
  );
}
