import type { MenuPreview } from '@cafe/contract/admin/menus';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { type UseQueryResult, useMutation } from '@tanstack/react-query';
import { CircleCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useNavigate } from 'react-router';
import { BusyButton } from '../../ui/busy-button';
import { Section } from '../../ui/page';
import { Row, Rows } from '../../ui/rows';
import { ErrorNotice, Loading, QueryFailure } from '../../ui/states';
import { showDone } from '../../ui/toasts';

interface PreviewProps {
  /** It is read again after a refused attempt, like every query. */
  query: UseQueryResult<MenuPreview>;
  /** Whose menu would change. */
  cafeId: string;
  /** Whether the changes come from the rows of a file. */
  numbered?: boolean;
  applyLabel: string;
  doneMessage: string;
  apply(version: number): Promise<unknown>;
}

export function Preview({
  query,
  cafeId,
  numbered,
  applyLabel,
  doneMessage,
  apply,
}: PreviewProps): ReactNode {
  const navigate = useNavigate();
  const applying = useMutation({
    mutationFn: apply,
    onSuccess(): void {
      showDone(doneMessage);
      void navigate(`/menus/${cafeId}`);
    },
  });
  if (query.error) return <QueryFailure query={query} />;
  if (!query.data) return <Loading />;

  const { version, changes, problems, unchangedItems, reordered } = query.data;
  const changeLines = (added: boolean): Line[] =>
    changes
      .filter((change) => change.added === added)
      .map(({ kind, name, row, details }) => ({
        row: numbered ? row : null,
        title: kind === 'item' ? name : `${name} (${kind})`,
        text: details.join(' · '),
      }));
  const problemLines = (leftOut: boolean): Line[] =>
    problems
      .filter((problem) => problem.leftOut === leftOut)
      .map(({ row, message }) => ({ row: numbered ? row : null, text: message }));
  const items = changes.filter(({ kind }) => kind === 'item');
  const added = items.filter((change) => change.added).length;
  const leftOut = problemLines(true);
  const worthApplying = changes.length > 0 || reordered;

  return (
    <Stack>
      {!worthApplying && (
        <Alert role="status" color={leftOut.length > 0 ? 'yellow' : 'green'} icon={<CircleCheck />}>
          Nothing would change.
        </Alert>
      )}
      <Lines
        title="Left out"
        description="These are skipped. Everything else can still go ahead."
        lines={leftOut}
      />
      <Lines title="Worth a look" lines={problemLines(false)} />
      <Lines title="Changed" lines={changeLines(false)} />
      <Lines title="Added" lines={changeLines(true)} />
      <Stack gap="sm" className="save-bar">
        <ErrorNotice error={applying.error} />
        <Group>
          {worthApplying && (
            <BusyButton
              busy={applying.isPending || query.isFetching}
              onClick={() => applying.mutate(version)}
            >
              {applyLabel}
            </BusyButton>
          )}
          <Text role="status">
            Items: {added} added, {items.length - added} changed, {unchangedItems} unchanged.{' '}
            {leftOut.length > 0 && `Left out: ${leftOut.length}. `}
            {reordered && 'The order of the menu changes.'}
          </Text>
        </Group>
      </Stack>
    </Stack>
  );
}

interface Line {
  row: number | null;
  title?: string;
  text: string;
}

const LINES_AT_FIRST = 50;

function Lines({
  title,
  description,
  lines,
}: {
  title: string;
  description?: string;
  lines: Line[];
}): ReactNode {
  const [limit, setLimit] = useState(LINES_AT_FIRST);
  if (lines.length === 0) return null;
  return (
    <Section title={title} description={description}>
      <Rows>
        {[...lines.slice(0, limit).entries()].map(([place, { row, title: name, text }]) => (
          <Row
            key={place}
            title={name}
            detail={
              <Text c="var(--text)" size={name ? 'sm' : 'md'}>
                {text}
              </Text>
            }
          >
            {row !== null && (
              <Text size="sm" c="dimmed">
                Row {row}
              </Text>
            )}
          </Row>
        ))}
      </Rows>
      {lines.length > limit && (
        <Button variant="default" mx="auto" onClick={() => setLimit(lines.length)}>
          Show all {lines.length}
        </Button>
      )}
    </Section>
  );
}
