import { type ReactElement, useState } from 'react';
import { TextButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';

const TITLE = 'How we use your details';

export function PrivacyNotice({ notice }: { notice: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (notice === '') return null;
  return (
    <>
      <TextButton label={TITLE} variant="smallStrong" onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={TITLE} onClose={() => setOpen(false)}>
          <Text>{notice}</Text>
        </Dialog>
      )}
    </>
  );
}
