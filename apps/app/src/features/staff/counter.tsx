import type { Ticket } from '@cafe/contract/counter';
import { Refused } from '@cafe/contract/refusals';
import { needsAcknowledging, toMakeNow } from '@cafe/domain/ticket-lines';
import { splitByDue } from '@cafe/domain/ticket-timing';
import { type ReactElement, useCallback, useState } from 'react';
import { go } from '../../navigation/go';
import { useScreenAwake } from '../../platform/keep-awake';
import { useFreshness } from '../../state/freshness';
import { useLive } from '../../state/live';
import { useMenu } from '../../state/menu';
import { Screen } from '../../ui/screen';
import { QueryState } from '../../ui/states';
import { CounterHeader } from './counter-header';
import { CounterDialog, type Opened } from './dialogs/counter-dialog';
import { useNoticed } from './noticed-cancellations';
import { type HeldQueue, refreshQueue, useQueue, withMoves } from './queue-query';
import { Stages } from './stages';
import { StatusBar } from './status-bar';
import type { TicketSetting } from './ticket-card';
import { ToMakeNow } from './to-make-now';
import { useAlarms } from './use-alarms';
import { useMoves } from './use-moves';
import { CancelledWarning, StaleWarning } from './warnings';

export function Counter({ cafeId }: { cafeId: string }): ReactElement {
  const { data, error, refetch } = useQueue(cafeId);
  // Someone who has been taken off this cafe must not be left with its orders.
  const queue = error instanceof Refused && error.refusal.code === 'forbidden' ? undefined : data;
  if (queue) return <OpenCounter queue={queue} />;
  return (
    <Screen title="Staff queue" onBack={() => go('Account')}>
      <QueryState query={{ data: queue, error, refetch }}>{() => null}</QueryState>
    </Screen>
  );
}

function OpenCounter({ queue }: { queue: HeldQueue }): ReactElement {
  const { cafeId, asOf, soldOut } = queue;
  useScreenAwake();
  const live = useLive(queue.topic, () => refreshQueue(cafeId));
  const { age, stale } = useFreshness(queue.receivedAt);
  const menu = useMenu(cafeId).data?.index;
  const moves = useMoves(cafeId);
  const [opened, setOpened] = useState<Opened | null>(null);

  const now = Date.parse(asOf.at) + age;
  const tickets = withMoves(queue.tickets, moves.pending);
  const { current, later } = splitByDue(tickets, queue.pace, now);
  const noticed = useNoticed(({ orderIds }) => orderIds);
  const cancelled = queue.cancelled.filter(({ id }) => !noticed.includes(id));
  const silenced = useAlarms({ current, later, cancelled, stale, failure: moves.failure });

  const { make } = moves;
  const onTap = useCallback<TicketSetting['onTap']>(
    (button, ticket) => {
      if (button !== 'next') return setOpened({ dialog: button, ticket });
      if (mustAcknowledge(ticket)) return setOpened({ dialog: 'allergy', ticket });
      setOpened(null);
      make('advance', ticket);
    },
    [make],
  );

  return (
    <Screen width="full" scroll={false}>
      <CounterHeader
        queue={queue}
        connection={stale ? 'stale' : live ? 'live' : 'polling'}
        onOpen={(dialog) => setOpened({ dialog })}
      />
      {stale && <StaleWarning asOf={asOf} />}
      <CancelledWarning tickets={cancelled} />
      <ToMakeNow totals={toMakeNow(menu, current)} />
      <Stages
        tickets={current}
        later={later}
        now={now}
        asOf={asOf}
        layout={[stale, cancelled[0]?.id, soldOut.length, opened === null].join()}
        setting={{ menu, soldOut, onTap }}
      />
      <StatusBar queue={queue} moves={moves} silenced={silenced} />
      {opened && (
        <CounterDialog
          opened={opened}
          queue={{ ...queue, tickets }}
          open={setOpened}
          make={make}
          onTap={onTap}
        />
      )}
    </Screen>
  );
}

function mustAcknowledge({ status, lines }: Ticket): boolean {
  return status === 'received' && lines.some(needsAcknowledging);
}
