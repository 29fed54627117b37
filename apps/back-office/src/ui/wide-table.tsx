import { Box, Table, type TableProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Scrolls sideways on a narrow screen, by keyboard too. */
export function WideTable({ label, ...props }: TableProps & { label: string }): ReactNode {
  return (
    <Box role="group" aria-label={`${label} table`} tabIndex={0} className="wide-table">
      <Table aria-label={label} {...props} />
    </Box>
  );
}
