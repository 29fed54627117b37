import { useState } from 'react';
import { type ScrollViewProps, useWindowDimensions } from 'react-native';

const SHORTEST_TICKET = 170;
const BATCH = 10;

interface GrowingList {
  /** How many tickets to draw. */
  most: number;
  grow: () => void;
  onScroll: ScrollViewProps['onScroll'];
}

/**
 * Each ticket that is drawn slows every tap. So a column draws a window's worth, keeps a screen
 * ahead of its scrolling, and lets go of the rest back at the top.
 */
export function useGrowingList(length: number): GrowingList {
  const [extra, setExtra] = useState(0);
  const most = Math.ceil(useWindowDimensions().height / SHORTEST_TICKET) + extra;
  const grow = (): void => setExtra(extra + BATCH);
  return {
    most,
    grow,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
      if (contentOffset.y <= 0) setExtra(0);
      else if (nearEnd && most < length) grow();
    },
  };
}
