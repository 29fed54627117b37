import type { HeldQueue } from '../queue-query';

export interface CounterDialogProps {
  queue: HeldQueue;
  onClose: () => void;
}
