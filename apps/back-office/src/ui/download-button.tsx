import { Button, type ButtonProps } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { describeError } from '../api/errors';
import { saveFile } from './save-file';

interface DownloadButtonProps extends ButtonProps {
  fileName: string;
  fetchFile(): Promise<Response>;
}

/** Not a mutation, since that would have the page read everything again. */
export function DownloadButton({ fileName, fetchFile, ...props }: DownloadButtonProps): ReactNode {
  const [loading, setLoading] = useState(false);
  const download = (): void => {
    setLoading(true);
    fetchFile()
      .then((reply) => saveFile(reply, fileName))
      .catch((error: unknown) =>
        notifications.show({ color: 'red', message: describeError(error) }),
      )
      .finally(() => setLoading(false));
  };
  return (
    <Button
      variant="default"
      className="screen-only"
      leftSection={<Download size={18} />}
      loading={loading}
      onClick={download}
      {...props}
    />
  );
}
