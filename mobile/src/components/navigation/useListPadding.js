import { useMemo } from 'react';
import { layout } from '../../theme/index.js';
import { useBarClearance } from './useBarClearance.js';

/** The `contentContainerStyle` of a list in a flush `Screen`: gutters, and room for the bar. */
export function useListPadding() {
  const paddingBottom = useBarClearance();
  return useMemo(() => ({ paddingHorizontal: layout.gutter, paddingBottom }), [paddingBottom]);
}
