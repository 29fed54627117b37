import type { ButtonProps } from '@mantine/core';
import { Download } from 'lucide-react';
import { type ReactNode, useTransition } from 'react';
import { BusyButton } from './busy-button';
import { showFailure } from './toasts';

/** Saves a reply as a file. A plain link could not carry the sign-in. */
export async function download(reply: Promise<Response>, fileName: string): Promise<void> {
  try {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await (await reply).blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  } catch (error) {
    showFailure(error);
  }
}

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  fetchFile(): Promise<Response>;
}

/** Not a mutation, since that would have the page read everything again. */
export function DownloadButton({ fileName, fetchFile, ...props }: DownloadButtonProps): ReactNode {
  const [busy, start] = useTransition();
  return (
    <BusyButton
      variant="default"
      className="screen-only"
      leftSection={<Download size={18} />}
      busy={busy}
      onClick={() => start(() => download(fetchFile(), fileName))}
      {...props}
    />
  );
}
