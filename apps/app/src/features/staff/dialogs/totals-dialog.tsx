import type { ReactElement } from 'react';
import { Dialog } from '../../../ui/dialog';
import { Text } from '../../../ui/text';

interface TotalsDialogProps {
  totals: string[];
  onClose: () => void;
}

export function TotalsDialog({ totals, onClose }: TotalsDialogProps): ReactElement {
  return (
    <Dialog title="To make now" onClose={onClose}>
      {totals.length === 0 && <Text color="muted">Nothing is waiting to be made.</Text>}
      {totals.map((total) => (
        <Text key={total} variant="button">
          {total}
        </Text>
      ))}
    </Dialog>
  );
}
