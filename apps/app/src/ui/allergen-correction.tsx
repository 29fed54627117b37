import type { ReactElement } from 'react';
import { Notice } from './notice';

interface CorrectionProps {
  lines: readonly { name: string; allergensCorrected: boolean; refunded: boolean }[];
}

/** It draws nothing unless the cafe has changed what it declares for something already ordered. */
export function AllergenCorrection({ lines }: CorrectionProps): ReactElement | null {
  const corrected = lines.filter((line) => line.allergensCorrected && !line.refunded);
  if (corrected.length === 0) return null;
  const names = [...new Set(corrected.map(({ name }) => name))].join(', ');
  return (
    <Notice
      tone="danger"
      title="Allergens corrected"
      message={`The cafe has changed the allergens listed for ${names} since this was ordered. Check them below, and ask at the counter if unsure.`}
    />
  );
}
