import type { AuditEntry } from '@cafe/contract/admin/audit';
import type { AuditArea } from '@cafe/domain/audit';
import { Badge, Card, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { History, Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api } from '../api/api';
import { DateFilter } from '../ui/filter-inputs';
import { PageHeader } from '../ui/page';
import { ShowMore, usePages } from '../ui/paging';
import { Row, Rows } from '../ui/rows';
import { EmptyState, QueryState } from '../ui/states';

const AREAS: Record<AuditArea, string> = {
  orders: 'Orders and refunds',
  menus: 'Menus',
  cafes: 'Cafes',
  people: 'Team',
  rewards: 'Rewards',
  site: 'Site',
};

export default function AuditPage(): ReactNode {
  const [typed, setTyped] = useState('');
  const [area, setArea] = useState<AuditArea | ''>('');
  const [until, setUntil] = useState('');
  const [search] = useDebouncedValue(typed, 250);
  const filter = { search, area: area || undefined, until: until || undefined };
  const query = usePages(['audit', filter], (before) =>
    api('GET /api/admin/audit', { query: { ...filter, before } }),
  );
  return (
    <>
      <PageHeader title="Audit log" description="Who changed or refunded what, newest first." />
      <Group mb="md">
        <TextInput
          type="search"
          label="Who or what"
          leftSection={<Search size={18} />}
          flex="2 1 240px"
          maxLength={254}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <NativeSelect
          label="Area"
          flex="1 1 150px"
          data={[
            { value: '', label: 'Everything' },
            ...Object.entries(AREAS).map(([value, label]) => ({ value, label })),
          ]}
          value={area}
          onChange={({ target }) => setArea(target.value as AuditArea | '')}
        />
        <DateFilter label="On or before" value={until} onChange={setUntil} />
      </Group>
      <Card py="xs">
        <QueryState query={query}>
          {(pages) =>
            pages[0]?.entries.length === 0 ? (
              <EmptyState icon={History} title="Nothing to show">
                {search || area || until
                  ? 'Try fewer words, another area or a later date.'
                  : 'Changes made in the back office appear here.'}
              </EmptyState>
            ) : (
              <Rows>
                {pages
                  .flatMap(({ entries }) => entries)
                  .map((entry) => (
                    <Entry key={entry.id} entry={entry} />
                  ))}
              </Rows>
            )
          }
        </QueryState>
      </Card>
      <ShowMore query={query} />
    </>
  );
}

function Entry({
  entry: { summary, details, actorName, actorEmail, at, year, area },
}: {
  entry: AuditEntry;
}): ReactNode {
  return (
    <Row
      title={summary}
      detail={
        <>
          <Text size="sm" c="var(--text)" style={{ whiteSpace: 'pre-line' }}>
            {details.join('\n')}
          </Text>
          {actorName}
          {actorEmail && ` (${actorEmail})`} · {at.date} {year}, {at.time}
        </>
      }
    >
      <Badge color="gray">{AREAS[area]}</Badge>
    </Row>
  );
}
