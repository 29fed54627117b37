import { Anchor, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useApi } from '../api/api';
import { CafeStatus } from '../cafes/cafe-status';
import { PageHeader, Section } from '../ui/page';
import { Row, Rows } from '../ui/rows';
import { QueryState } from '../ui/states';
import { Checklist } from './checklist';
import { SalesToday } from './sales-today';

export default function OverviewPage(): ReactNode {
  const setup = useApi('GET /api/admin/setup');
  const today = useApi('GET /api/admin/today').data?.today;
  const { cafes = [], asOf } = useApi('GET /api/cafes').data ?? {};
  return (
    <>
      <PageHeader title="Overview" description={asOf && `${asOf.date}, ${asOf.time}`} />
      <QueryState query={setup}>
        {(steps) => (
          <Stack>
            <Checklist setup={steps} />
            {steps.order && today && <SalesToday today={today} />}
            {cafes.length > 0 && (
              <Section title="Cafes right now">
                <Rows>
                  {cafes.map((cafe) => (
                    <Row
                      key={cafe.id}
                      title={
                        <Anchor component={Link} to={`/cafes/${cafe.id}`} fw={600}>
                          {cafe.name}
                        </Anchor>
                      }
                      detail={cafe.todayHours}
                    >
                      {cafe.asap.available && <Text>About {cafe.asap.minutes} min wait</Text>}
                      <CafeStatus cafe={cafe} />
                    </Row>
                  ))}
                </Rows>
              </Section>
            )}
          </Stack>
        )}
      </QueryState>
    </>
  );
}
