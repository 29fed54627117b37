import type { ReactElement } from 'react';
import { useSite } from '../state/site';
import { Dialog } from './dialog';
import { QueryState } from './states';
import { Text } from './text';

export function PrivacyDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title="Privacy notice" onClose={onClose}>
      <QueryState query={useSite()}>
        {({ privacyNotice }) => (
          <Text selectable>{privacyNotice || 'Ask at any cafe for the privacy notice.'}</Text>
        )}
      </QueryState>
    </Dialog>
  );
}
