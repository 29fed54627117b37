import { type ReactElement, useState } from 'react';
import { TextButton } from '../../ui/button';
import { PrivacyDialog } from '../../ui/privacy-dialog';

export function PrivacyNotice(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton label="Privacy notice" variant="smallStrong" onPress={() => setOpen(true)} />
      {open && <PrivacyDialog onClose={() => setOpen(false)} />}
    </>
  );
}
