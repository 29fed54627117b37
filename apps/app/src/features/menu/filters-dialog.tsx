import { summariseAllergens } from '@cafe/domain/allergens';
import { DIETARY_TAGS, type DietaryTag } from '@cafe/domain/menu';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { go } from '../../navigation/go';
import { useAvoidedAllergens } from '../../state/preferences';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { TickChips } from './tick-chips';

interface FiltersDialogProps {
  diets: DietaryTag[];
  onChange: (diets: DietaryTag[]) => void;
  onClose: () => void;
}

export function FiltersDialog({ diets, onChange, onClose }: FiltersDialogProps): ReactElement {
  const avoided = summariseAllergens(useAvoidedAllergens());
  return (
    <Dialog
      title="Diet and allergens"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text variant="label" color="muted">
        Show only
      </Text>
      <TickChips label="Show only" all={DIETARY_TAGS} ticked={diets} onChange={onChange} />
      <RowsCard>
        <ListRow
          icon={TriangleAlert}
          title="Allergens I avoid"
          detail={avoided || 'Get a warning on items that list them'}
          onPress={() => {
            onClose();
            go('Allergens');
          }}
        />
      </RowsCard>
    </Dialog>
  );
}
