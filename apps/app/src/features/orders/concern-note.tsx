import type { AllergenWarning } from '@cafe/domain/allergens';
import type { ReactElement } from 'react';
import { useAvoidedAllergens } from '../../state/preferences';
import { AllergenNote } from '../../ui/allergens';

export function ConcernNote({ concern }: { concern: AllergenWarning | null }): ReactElement | null {
  const avoided = useAvoidedAllergens();
  return concern && <AllergenNote warning={concern} avoided={avoided} />;
}
