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

  // After mounting or a filter change, the first frame renders only the visible rows.
  const isFirstFrame = useDeferredValue(filterValue, null) !== filterValue;

  return {
    ref,
    drawDistance: isFirstFrame ? 0 : DRAW_DISTANCE,
    maintainVisibleContentPosition: SCROLL_ANCHORING_OFF,
    contentContainerStyle: useListPadding(),
  };
}
