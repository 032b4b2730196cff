import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';

import { COUNTER_HEIGHT } from './adhkar-counter';

/** Longer than the interval between fast taps, so that a surplus tap does not land on the next item. */
const ADVANCE_DELAY_MS = 600;

/** The previous item's counter, with its Undo, stays in view above the item that is scrolled to. */
const PREVIOUS_COUNTER_INSET = SPACING.sm + COUNTER_HEIGHT + SPACING.lg + SPACING.md;

type ItemScroll = {
  setItemOffset(index: number, offsetY: number): void;
  scrollToItem(index: number): void;
  /** Scrolls to `index` after a delay. Each call restarts the delay. */
  scheduleAdvance(index: number): void;
  cancelAdvance(): void;
};

/** Scrolls a list of variable-height items by index, and jumps to `initialIndex` once it is laid out. */
export function useItemScroll(scrollRef: RefObject<ScrollView | null>, initialIndex: number): ItemScroll {
  const isMotionReduced = useReducedMotion();
  const offsetsByIndex = useRef(new Map<number, number>());
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scrollToItem(index: number, animated = !isMotionReduced): void {
    const offsetY = offsetsByIndex.current.get(index) ?? 0;
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetY - PREVIOUS_COUNTER_INSET), animated });
  }

  function cancelAdvance(): void {
    clearTimeout(advanceTimer.current);
  }

  useEffect(() => cancelAdvance, []);

  return {
    scrollToItem,
    cancelAdvance,
    scheduleAdvance(index) {
      cancelAdvance();
      advanceTimer.current = setTimeout(() => scrollToItem(index), ADVANCE_DELAY_MS);
    },
    setItemOffset(index, offsetY) {
      const isFirstLayout = !offsetsByIndex.current.has(index);
      offsetsByIndex.current.set(index, offsetY);
      if (isFirstLayout && index === initialIndex) scrollToItem(index, false);
    },
  };
}
