import type {
  ReportColumn,
  ReportQuery,
  ReportRow,
  ReportTable,
} from '@cafe/contract/admin/reports';
import { Button, Table } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { api } from '../api/api';
import { DownloadButton } from '../ui/download-button';
import { Section } from '../ui/page';
import { WideTable } from '../ui/wide-table';
import { formatCell } from './format-cell';
import { ReportChart } from './report-chart';

/** A table longer than this shows only its total until it is opened, so that the tables below stay in reach. */
const LONG_TABLE = 24;
const FIRST_ITEMS = 20;

interface ReportSectionProps {
  table: ReportTable;
  query: ReportQuery;
  timeoutMs: number;
}

export function ReportSection({ table, query, timeoutMs }: ReportSectionProps): ReactNode {
  const [opened, { toggle }] = useDisclosure();
  const { id, title, note, columns, rows, total } = table;
  const long = rows.length > LONG_TABLE;
  const folded = columns[0]?.kind === 'date' ? [] : rows.slice(0, FIRST_ITEMS);
  const shade = id === 'busy-hours' ? shadeByCount(table) : undefined;
  const download = (
    <DownloadButton
      aria-label={`CSV of ${title}`}
      fileName={`${id}-${query.from}-to-${query.to}.csv`}
      fetchFile={() =>
        api('GET /api/admin/report/:tableId/csv', {
          params: { tableId: id },
          query,
          timeoutMs,
          raw: true,
        })
      }
    >
      CSV
    </DownloadButton>
  );
  return (
    <Section title={title} description={note} actions={download}>
      <ReportChart table={table} />
      <WideTable label={title} verticalSpacing={6} highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            {columns.map((column) => (
              <Table.Th key={column.key} scope="col" ta={alignmentOf(column)}>
                {column.label}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {(long && !opened ? folded : rows).map((row) => (
            <Row key={JSON.stringify(row)} columns={columns} row={row} shade={shade} />
          ))}
        </Table.Tbody>
        <Table.Tfoot style={{ borderTop: '2px solid var(--outline)' }}>
          <Row columns={columns} row={total} weight={700} />
        </Table.Tfoot>
      </WideTable>
      {long && (
        <Button variant="subtle" className="screen-only" aria-expanded={opened} onClick={toggle}>
          {opened ? 'Show less' : `Show all ${rows.length} rows`}
        </Button>
      )}
    </Section>
  );
}

type Shade = (row: ReportRow, key: string) => string | undefined;

/** Darkens each weekday's cell with its count, so that the rushes stand out. */
function shadeByCount({ columns, rows }: ReportTable): Shade {
  const keys = columns.slice(1, -1).map(({ key }) => key);
  const most = Math.max(1, ...rows.flatMap((row) => keys.map((key) => Number(row[key]))));
  return (row, key) =>
    keys.includes(key)
      ? `color-mix(in srgb, var(--primary) ${Math.round((35 * Number(row[key])) / most)}%, var(--card))`
      : undefined;
}

interface RowProps {
  columns: ReportColumn[];
  row: ReportRow;
  weight?: number;
  shade?: Shade;
}

function Row({ columns, row, weight = 400, shade }: RowProps): ReactNode {
  return (
    <Table.Tr>
      {columns.map((column, at) => {
        const Cell = at === 0 ? Table.Th : Table.Td;
        return (
          <Cell
            key={column.key}
            scope={at === 0 ? 'row' : undefined}
            ta={alignmentOf(column)}
            fw={weight}
            bg={shade?.(row, column.key)}
            style={{ whiteSpace: column.key === 'line' ? undefined : 'nowrap' }}
          >
            {formatCell(column.kind, row[column.key])}
          </Cell>
        );
      })}
    </Table.Tr>
  );
}

function alignmentOf({ kind }: ReportColumn): 'left' | 'right' {
  return kind === 'text' || kind === 'date' ? 'left' : 'right';
}
