import {
  type Allergen,
  type AllergenWarning,
  describeWarning,
  warningFor,
} from '@cafe/domain/allergens';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface AllergenNoteProps {
  warning: AllergenWarning;
  /** What this person avoids. A warning that touches it stands out. */
  avoided: readonly Allergen[];
}

/** A line's allergens in small type. It draws nothing when none are listed. */
export function AllergenNote({ warning, avoided }: AllergenNoteProps): ReactElement | null {
  const words = describeWarning(warning).join(' ');
  if (words === '') return null;
  if (!warningFor(avoided, warning)) {
    return (
      <Text variant="small" color="muted">
        {words}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon icon={TriangleAlert} color="danger" size={16} />
      <Text variant="smallStrong" color="danger">
        {words}
      </Text>
    </Row>
  );
}
