import { formatMoney } from '@cafe/domain/money';
import { Anchor, Badge, Card, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { api } from '../api/api';
import { GrantReward } from '../rewards/grant-reward';
import { PageHeader } from '../ui/page';
import { ShowMore, usePages } from '../ui/paging';
import { Row, Rows } from '../ui/rows';
import { EmptyState, QueryState } from '../ui/states';

export default function CustomersPage(): ReactNode {
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 250);
  const query = usePages(['customers', search], (before) =>
    api('GET /api/admin/customers', { query: { search, before } }),
  );
  return (
    <>
      <PageHeader
        title="Customers"
        description="Everyone with an account, newest first. Guests appear only under Orders."
        actions={<GrantReward name="all customers" />}
      />
      <TextInput
        type="search"
        label="Name or email"
        leftSection={<Search size={18} />}
        maw={440}
        mb="md"
        maxLength={254}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <Card py="xs">
        <QueryState query={query}>
          {(pages) =>
            pages[0]?.customers.length === 0 ? (
              <EmptyState icon={Search} title="Nobody matches">
                Try part of their name or email.
              </EmptyState>
            ) : (
              <Rows>
                {pages
                  .flatMap(({ customers }) => customers)
                  .map(({ id, displayName, email, role, balanceCents }) => (
                    <Row
                      key={id}
                      title={
                        <Anchor component={Link} to={id} fw={600}>
                          {displayName}
                        </Anchor>
                      }
                      detail={email}
                    >
                      {role !== 'customer' && <Badge color="gray">Team</Badge>}
                      <Text>{formatMoney(balanceCents)} credit</Text>
                    </Row>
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
