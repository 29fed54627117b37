import { type RefObject, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import type { Block } from './blocks';

/** How far a block's top may be below the chips and still be the current one. */
const LEAD = 48;

interface BlockScroll {
  props: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  measureTop: (event: LayoutChangeEvent) => void;
  measureBlock: (id: string, height: number) => void;
  current: Block | undefined;
  jumpTo: (id: string) => void;
}

/** Tracks which block is under the sticky chips. It sums heights, as browsers report no moves. */
export function useBlockScroll(blocks: readonly Block[]): BlockScroll {
  const ref = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const top = useRef(0);
  const jumpedTo = useRef<string>(undefined);
  const [seen, setSeen] = useState<string>();

  // These keep their identity, so that a scroll redraws only the chips and blocks that change.
  const handlers = useMemo((): Omit<BlockScroll, 'current'> => {
    const ids = blocks.map(({ id }) => id);
    const offsetOf = (id: string): number =>
      ids
        .slice(0, ids.indexOf(id))
        .reduce((offset, each) => offset + (heights.current.get(each) ?? 0), top.current);

    const scrollToJump = (): void => {
      const id = ids.find((each) => each === jumpedTo.current);
      if (id) ref.current?.scrollTo({ y: offsetOf(id), animated: false });
    };

    const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const { y } = contentOffset;
      // The last blocks may be too short to reach the top, so at the end the chosen one stands.
      const atEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
      const strayed = jumpedTo.current && Math.abs(y - offsetOf(jumpedTo.current)) > 1;
      if (strayed && !atEnd) jumpedTo.current = undefined;
      const reached = ids.filter((id) => atEnd || offsetOf(id) <= y + LEAD);
      setSeen(jumpedTo.current ?? reached.at(-1));
    };

    return {
      props: { ref, onScroll, scrollEventThrottle: 50 },
      measureTop: ({ nativeEvent }) => {
        top.current = nativeEvent.layout.height;
      },
      measureBlock: (id, height) => {
        heights.current.set(id, height);
        // Blocks drawn after a jump move its target.
        scrollToJump();
      },
      jumpTo: (id) => {
        jumpedTo.current = id;
        setSeen(id);
        scrollToJump();
      },
    };
  }, [blocks]);

  return { ...handlers, current: blocks.find(({ id }) => id === seen) ?? blocks[0] };
}
