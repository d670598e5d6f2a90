import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A page leaves the last lines in view, so that the reader keeps their position. */
const PAGE_HEIGHT_RATIO = 0.8;
/** Less hidden content than this is only padding. */
const MIN_HIDDEN_HEIGHT = 48;
const SCROLL_EVENT_INTERVAL_MS = 32;

export interface ScrollPaging {
  scrollRef: RefObject<ScrollView | null>;
  scrollViewProps: ScrollViewProps;
  hasMoreBelow: boolean;
  scrollOnePage(): void;
}

/** Tracks whether a scroll view has content below its bottom edge, and pages down to it. */
export function useScrollPaging(): ScrollPaging {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({
    offsetY: 0,
    viewportHeight: 0,
    contentHeight: 0,
  });
  const [hasMoreBelow, setMoreBelow] = useState(false);

  function updateMetrics(patch: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...patch };
    const { offsetY, viewportHeight, contentHeight } = metricsRef.current;
    setMoreBelow(contentHeight - viewportHeight - offsetY > MIN_HIDDEN_HEIGHT);
  }

  return {
    hasMoreBelow,
    scrollRef,
    scrollViewProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onLayout: event =>
        updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) =>
        updateMetrics({ contentHeight }),
      onScroll: event =>
        updateMetrics({ offsetY: event.nativeEvent.contentOffset.y }),
    },
    scrollOnePage() {
      const { offsetY, viewportHeight } = metricsRef.current;
      scrollRef.current?.scrollTo({
        y: offsetY + PAGE_HEIGHT_RATIO * viewportHeight,
        animated: !isMotionReduced,
      });
    },
  };
}
