import type { Order } from '@cafe/contract/orders';

export interface OrderDialogProps {
  order: Order;
  onClose: () => void;
}
