import type { Ticket } from '@cafe/contract/counter';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { announce } from '../../../platform/accessibility';
import { api } from '../../../state/api';
import { QueryState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import type { CounterDialogProps } from './dialog-props';
import { SearchDialog } from './search-dialog';
import { TicketRows } from './ticket-rows';

type FindDialogProps = CounterDialogProps & { onShow: (ticket: Ticket) => void };

export function FindDialog({
  queue: { cafeId, asOf },
  onShow,
  onClose,
}: FindDialogProps): ReactElement {
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const query = useQuery({
    queryKey: ['order-search', cafeId, text],
    queryFn: async () => ({
      text,
      ...(await api('POST /api/cafes/:cafeId/order-search', {
        params: { cafeId },
        body: { text },
      })),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <SearchDialog
      title="Find an order"
      label="Number, name or mobile"
      autoFocus
      text={typed}
      onChangeText={setTyped}
      onClose={onClose}
    >
      <QueryState query={query}>
        {(found) => (
          <>
            <Summary words={describeResults(found.text, found.tickets.length, found.more)} />
            <TicketRows tickets={found.tickets} asOf={asOf} onShow={onShow} />
          </>
        )}
      </QueryState>
    </SearchDialog>
  );
}

function Summary({ words }: { words: string }): ReactElement {
  useEffect(() => announce(words), [words]);
  return <Text color="muted">{words}</Text>;
}

function describeResults(text: string, count: number, more: boolean): string {
  if (text === '') return count === 0 ? 'Type any part of a name or mobile.' : 'Just finished';
  if (count === 0)
    return `No order here since yesterday matches “${text}”. It may be at another cafe.`;
  return more ? `The first ${count}. Type more to narrow them down.` : `${count} found`;
}
