import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../../theme/index.js';

/** The gap under whatever sits at the bottom of a screen, clear of the home bar. */
export function useBottomGap() {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

/** The bottom padding that lets a list's end scroll clear of the tab bar or a `FloatingBar`. */
export function useBarClearance() {
  return useBottomGap() + layout.bar + space.xl;
}
