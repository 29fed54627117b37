import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS, MEGABYTE } from '@cafe/domain/menu-limits';
import { Button, FileButton, Group, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { api } from '../../api/api';
import { BusyButton } from '../../ui/busy-button';
import { ErrorNotice } from '../../ui/states';
import { Picture } from '../items/picture';
import { readUpload, UPLOAD_TIMEOUT_MS } from '../read-upload';

/** For `useIsMutating`, so that a form can wait for its photo. */
export const PHOTO_UPLOAD = { mutationKey: ['photo'] };

interface PhotoInputProps {
  value: string | null;
  onChange(imageUrl: string | null): void;
}

export function PhotoInput({ value, onChange }: PhotoInputProps): ReactNode {
  const forgetFile = useRef<() => void>(null);
  const upload = useMutation({
    ...PHOTO_UPLOAD,
    mutationFn: async (photo: File) =>
      api('POST /api/admin/photos', {
        file: await readUpload(photo, MAX_PHOTO_BYTES),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    onSuccess: ({ imageUrl }) => onChange(imageUrl),
    onSettled: () => forgetFile.current?.(),
  });
  return (
    <Stack gap="xs">
      <Group>
        <Picture url={value} size="large" />
        <Stack gap="xs" flex="1 1 200px">
          <Group gap="xs">
            <FileButton
              resetRef={forgetFile}
              // An iPhone converts its HEIC photos to a format named here.
              accept="image/jpeg,image/png,image/webp"
              onChange={(photo) => photo && upload.mutate(photo)}
            >
              {(props) => (
                <BusyButton variant="default" size="sm" busy={upload.isPending} {...props}>
                  {value ? 'Change photo' : 'Add a photo'}
                </BusyButton>
              )}
            </FileButton>
            {value && (
              <Button variant="subtle" size="sm" onClick={() => onChange(null)}>
                Remove photo
              </Button>
            )}
          </Group>
          <Text size="sm" c="dimmed">
            JPEG, PNG or WebP, up to {MAX_PHOTO_BYTES / MEGABYTE} MB and {MAX_PHOTO_MEGAPIXELS}{' '}
            megapixels. It is cropped to its middle.
          </Text>
        </Stack>
      </Group>
      <ErrorNotice error={upload.error} />
    </Stack>
  );
}
