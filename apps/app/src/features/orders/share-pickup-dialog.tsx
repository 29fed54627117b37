import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api } from '../../state/api';
import { aboutOrder } from '../../state/orders';
import { sharedLink } from '../../state/shared-link';
import { TextButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ShareLink } from '../../ui/share-link';
import { ErrorNotice, QueryState } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import type { OrderDialogProps } from './order-dialog-props';

export function SharePickupDialog({ order, onClose }: OrderDialogProps): ReactElement {
  const own = aboutOrder(order.id);
  const sharing = useQuery({
    queryKey: ['pickup-link', order.id],
    queryFn: () => api('POST /api/orders/:orderId/share', own),
    staleTime: Infinity,
    gcTime: 0,
  });
  const stopping = useMutation({
    mutationFn: () => api('DELETE /api/orders/:orderId/share', own),
    onSuccess: () => {
      onClose();
      showToast('That link no longer works.');
    },
  });
  return (
    <Dialog title="Share pickup" onClose={onClose}>
      <Text color="muted">
        Whoever has this link can follow your order and collect it. They cannot cancel it, or see
        your mobile number, payment, notes or allergy alerts.
      </Text>
      <QueryState query={sharing}>
        {({ link }) => (
          <>
            <ShareLink
              url={sharedLink('SharedPickup', link)}
              invitation={`Could you collect my order from ${order.cafe.name}?`}
            />
            <ErrorNotice error={stopping.error} />
            <TextButton label="Stop sharing" color="muted" onPress={stopping.mutate} />
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
