import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const unchanged = () => true;

/** `useSelector` that keeps its last value while the screen is out of view, sparing the redraws. */
export function useFocusedSelector(selector) {
  return useSelector(selector, useIsFocused() ? Object.is : unchanged);
}
