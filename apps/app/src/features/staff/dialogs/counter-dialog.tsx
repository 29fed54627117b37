import type { Ticket, TicketLine } from '@cafe/contract/counter';
import type { ReactElement } from 'react';
import type { Tool } from '../counter-header';
import type { HeldQueue } from '../queue-query';
import type { TicketSetting } from '../ticket-card';
import type { Move, Moves } from '../use-moves';
import { AllergyDialog } from './allergy-dialog';
import { FindDialog } from './find-dialog';
import { OrderDialog } from './order-dialog';
import { CancelDialog, RefundDialog } from './refund-dialogs';
import { DelayDialog, PauseDialog } from './slow-down-dialogs';
import { SoldOutDialog } from './sold-out-dialog';
import { TotalsDialog } from './totals-dialog';

export type Opened =
  | { dialog: Tool; ticket?: undefined }
  | { dialog: 'more' | 'cancel' | 'allergy'; ticket: Ticket }
  | { dialog: 'refund'; ticket: Ticket; line: TicketLine };

interface SwitchProps extends Pick<TicketSetting, 'onTap'>, Pick<Moves, 'make'> {
  opened: Opened;
  queue: HeldQueue;
  totals: string[];
  open: (next: Opened | null) => void;
}

export function CounterDialog(props: SwitchProps): ReactElement {
  const { opened, queue, totals, open, make, onTap } = props;
  const shared = { queue, onClose: () => open(null) };
  const show = (ticket: Ticket): void => open({ dialog: 'more', ticket });
  // A move names the ticket as it was opened, so a button never changes its meaning while in view.
  // Money goes back the same at any stage, so those dialogs follow the queue.
  const latest = (ticket: Ticket): Ticket =>
    queue.tickets.find(({ id }) => id === ticket.id) ?? ticket;
  const move = (kind: Move, ticket: Ticket): void => {
    open(null);
    make(kind, ticket);
  };
  switch (opened.dialog) {
    case 'totals':
      return <TotalsDialog totals={totals} onClose={shared.onClose} />;
    case 'delay':
      return <DelayDialog {...shared} />;
    case 'pause':
      return <PauseDialog {...shared} />;
    case 'sold-out':
      return <SoldOutDialog {...shared} onShow={show} />;
    case 'find':
      return <FindDialog {...shared} onShow={show} />;
    case 'cancel':
      return <CancelDialog {...shared} ticket={latest(opened.ticket)} />;
    case 'refund':
      return <RefundDialog {...shared} ticket={latest(opened.ticket)} line={opened.line} />;
    case 'allergy':
      return (
        <AllergyDialog
          ticket={opened.ticket}
          onClose={shared.onClose}
          onStart={() => move('acknowledge', opened.ticket)}
        />
      );
    case 'more': {
      const { ticket } = opened;
      return (
        <OrderDialog
          {...shared}
          ticket={ticket}
          onTap={(button) => onTap(button, ticket)}
          onMove={(kind) => move(kind, ticket)}
          onRefund={(line) => open({ dialog: 'refund', ticket, line })}
        />
      );
    }
  }
}
