import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

/** Longer than a double tap, or than it takes to stop a finger that is already on its way. */
const SETTLE_MS = 600;

/** The style of a row that must ignore touches. Keys and screen readers follow the row, so are safe. */
export const SETTLING = StyleSheet.create({ row: { pointerEvents: 'none' } }).row;

/**
 * The place in a list from which rows have just moved, and so must ignore touches; `Infinity` when
 * none has. Each of `rows` must change whenever its row's height may. A row that is added at the
 * end takes nobody's place.
 */
export function useShiftGuard(
  rows: readonly string[],
  rowsBefore: readonly string[] = rows,
): number {
  const [drawn, setDrawn] = useState(rowsBefore);
  const [guard, setGuard] = useState<{ from: number }>();
  const differsAt = drawn.findIndex((row, at) => row !== rows[at]);
  if (differsAt >= 0 || drawn.length !== rows.length) setDrawn(rows);
  if (differsAt >= 0) setGuard({ from: Math.min(differsAt, guard?.from ?? Infinity) });

  useEffect(() => {
    if (!guard) return;
    const timer = setTimeout(() => setGuard(undefined), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [guard]);
  return guard?.from ?? Infinity;
}
