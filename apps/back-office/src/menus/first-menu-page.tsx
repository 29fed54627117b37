import { Button } from '@mantine/core';
import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Navigate } from 'react-router';
import { useApi } from '../api/api';
import { PageHeader } from '../ui/page';
import { EmptyState, QueryState } from '../ui/states';

export default function FirstMenuPage(): ReactNode {
  return (
    <QueryState query={useApi('GET /api/admin/cafes')}>
      {({ cafes: [first] }) =>
        first ? (
          <Navigate to={`/menus/${first.id}`} replace />
        ) : (
          <>
            <PageHeader title="Menus" />
            <EmptyState
              icon={Store}
              title="Add a cafe first"
              action={
                <Button component={Link} to="/cafes/new">
                  Add a cafe
                </Button>
              }
            >
              Each cafe has a menu of its own.
            </EmptyState>
          </>
        )
      }
    </QueryState>
  );
}
