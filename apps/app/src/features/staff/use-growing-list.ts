import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** More than a tablet shows at once. Each ticket that is drawn slows every tap. */
const BATCH = 10;

interface GrowingList {
  /** How many rows to draw. */
  most: number;
  grow: () => void;
  onScroll: ScrollViewProps['onScroll'];
}

/** Draws a long list a screen ahead of its scrolling, and lets go of the rest back at the top. */
export function useGrowingList(length: number): GrowingList {
  const [most, setMost] = useState(BATCH);
  const grow = (): void => setMost(most + BATCH);
  return {
    most,
    grow,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
      if (contentOffset.y <= 0) setMost(BATCH);
      else if (nearEnd && most < length) grow();
    },
  };
}
