import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './layout';
import { useBreakpoint } from './theme';
import type { SPACE } from './tokens';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap?: keyof typeof SPACE;
  /** One above the other even on a computer. */
  stacked?: boolean;
}

/**
 * Side by side on a computer, and one above the other on anything narrower. Only styles change, so
 * turning a tablet keeps an open dialog and whatever has been typed.
 */
export function Columns({ first, second, gap = 'md', stacked }: ColumnsProps): ReactElement {
  const beside = useBreakpoint() === 'computer' && !stacked;
  return (
    <Stack gap={beside ? 'xl' : gap} style={beside && styles.beside}>
      <Stack gap={gap} grow={beside}>
        {first}
      </Stack>
      <Stack gap={gap} grow={beside}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });
