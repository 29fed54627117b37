import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

/** How far a section's top may be below the chips and still be the current one. */
const LEAD = 48;

type Measure = (event: LayoutChangeEvent) => void;

interface SectionScroll {
  props: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  measureTop: Measure;
  measureSection: (id: string) => Measure;
  current: string | undefined;
  jumpTo: (id: string) => void;
}

/** Tracks which section is under the sticky chips. It sums heights, as browsers report no moves. */
export function useSectionScroll(ids: readonly string[]): SectionScroll {
  const ref = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const top = useRef(0);
  const jumpedTo = useRef<string>(undefined);
  const [seen, setSeen] = useState<string>();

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
    // The last sections may be too short to reach the top, so at the end the chosen one stands.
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
    measureSection:
      (id) =>
      ({ nativeEvent }) => {
        // A browser reports no height while another screen covers this one.
        if (nativeEvent.layout.height === 0) return;
        heights.current.set(id, nativeEvent.layout.height);
        // Sections drawn after a jump move its target.
        scrollToJump();
      },
    current: ids.find((id) => id === seen) ?? ids[0],
    jumpTo: (id) => {
      jumpedTo.current = id;
      setSeen(id);
      scrollToJump();
    },
  };
}
