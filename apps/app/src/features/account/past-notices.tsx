import type { ReactElement } from 'react';
import { useNotices } from '../../state/notices';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const NOTICES_KEPT_IN_VIEW = 5;

export function PastNotices(): ReactElement | null {
  const notices = useNotices().filter(({ read }) => read);
  if (notices.length === 0) return null;
  return (
    <Section title="Notices">
      <RowsCard>
        {notices.slice(0, NOTICES_KEPT_IN_VIEW).map(({ id, title, body, createdAt }) => (
          <ListRow
            key={id}
            title={title}
            detail={`${body}\n${createdAt.date}, ${createdAt.time}`}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
