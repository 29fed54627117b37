import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

/** State that goes back to `null` this long after it was last set. */
export function useShownFor<Value>(
  milliseconds: number,
): [Value | null, Dispatch<SetStateAction<Value | null>>] {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return [value, setValue];
}
