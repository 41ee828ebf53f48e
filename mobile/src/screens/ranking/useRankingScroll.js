import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { useListPadding } from '../../components/index.js';

/** Scroll anchoring would follow the top visible row when the list is reordered. */
const SCROLL_ANCHORING_OFF = { disabled: true };

/** About three rows beyond the viewport. A larger distance slows every update of the list. */
const DRAW_DISTANCE = 250;

/** The FlashList props of both ranking views. A filter change or a tab press scrolls to the top. */
export function useRankingScroll(filterValue) {
  const ref = useRef(null);
  useScrollToTop(ref);
  useLayoutEffect(() => {
    ref.current.scrollToTop({ animated: false });
  }, [filterValue]);

  return {
    ref,
    // The first frame renders only the visible rows.
    drawDistance: useDeferredValue(DRAW_DISTANCE, 0),
    maintainVisibleContentPosition: SCROLL_ANCHORING_OFF,
    contentContainerStyle: useListPadding(),
  };
}
