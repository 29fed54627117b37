import type { Customer } from '@cafe/contract/admin/customers';
import { formatMoney } from '@cafe/domain/money';
import { Badge, Card, Text } from '@mantine/core';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../api/api';
import { GrantReward } from '../rewards/grant-reward';
import { PageHeader } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { Row, Rows } from '../ui/rows';
import { SearchInput } from '../ui/search-input';
import { EmptyState } from '../ui/states';
import { useFilters } from '../ui/use-filters';

export default function CustomersPage(): ReactNode {
  const [{ search }, setFilters] = useFilters();
  return (
    <>
      <PageHeader
        title="Customers"
        description="Everyone with an account, newest first. Guests appear only under Orders."
        actions={<GrantReward />}
      />
      <SearchInput
        label="Name or email"
        maw={440}
        mb="md"
        value={search}
        onChange={(typed) => setFilters({ search: typed })}
      />
      <Card py="xs">
        <PagedList
          queryKey={['customers', search]}
          fetchPage={(before) => api('GET /api/admin/customers', { query: { search, before } })}
          entriesOf={({ customers }) => customers}
          empty={
            <EmptyState icon={Search} title="Nobody matches">
              Try part of their name or email.
            </EmptyState>
          }
        >
          {(customers) => <Rows>{customers.map(customerRow)}</Rows>}
        </PagedList>
      </Card>
    </>
  );
}

function customerRow({ id, displayName, email, role, balanceCents }: Customer): ReactNode {
  return (
    <Row key={id} title={displayName} to={id} detail={email}>
      {role !== 'customer' && <Badge color="gray">Team</Badge>}
      <Text>{formatMoney(balanceCents)} credit</Text>
    </Row>
  );
}
