import type { Order } from '@cafe/contract/orders';
import { MAX_USUAL_NAME_LENGTH } from '@cafe/domain/usuals';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { api } from '../../state/api';
import { orderTokenFor } from '../../state/guest';
import { useUser } from '../../state/session';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { summarise } from './summarise';
import { UsualNameDialog } from './usual-name-dialog';

export function SaveUsual({ order }: { order: Order }): ReactElement | null {
  const [naming, setNaming] = useState(false);
  const placedWithAccount = useUser() !== null && !orderTokenFor(order.id);
  if (!placedWithAccount || order.number === null || order.wardRunId) return null;
  const save = async (name: string): Promise<void> => {
    await api('POST /api/me/usuals', { body: { orderId: order.id, name } });
    showToast('Saved. Find it on the menu and in Orders.');
  };
  return (
    <>
      <Button
        label="Save as a usual"
        icon={Star}
        variant="neutral"
        size="small"
        onPress={() => setNaming(true)}
      />
      {naming && (
        <UsualNameDialog
          title="Save as a usual"
          name={order.lines[0]?.name.slice(0, MAX_USUAL_NAME_LENGTH) ?? ''}
          save={save}
          onClose={() => setNaming(false)}
        >
          <Text color="muted">
            {summarise(order.lines)}, with any notes and allergy alerts, kept until you delete it.
          </Text>
        </UsualNameDialog>
      )}
    </>
  );
}
