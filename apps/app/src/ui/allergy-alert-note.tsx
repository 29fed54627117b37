import { type Allergen, summariseAllergens } from '@cafe/domain/allergens';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** The alert that a customer sends with a line. It draws nothing when there is none. */
export function AllergyAlertNote({ alert }: { alert: readonly Allergen[] }): ReactElement | null {
  if (alert.length === 0) return null;
  return (
    <Row gap="xs">
      <Icon icon={ShieldAlert} color="warning" size={16} />
      <Text variant="smallStrong" color="warning">
        Allergy alert: {summariseAllergens(alert)}
      </Text>
    </Row>
  );
}
