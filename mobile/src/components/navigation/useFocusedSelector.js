import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

const isAlwaysEqual = () => true;

/** `useSelector` that keeps its last value, without running `selector`, while the screen is blurred. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const isFocused = useIsFocused();
  // Returned only if the screen mounts blurred. After that, `isAlwaysEqual` keeps the last value.
  const [initialValue] = useState(() => selector(store.getState()));
  return useSelector(
    isFocused ? selector : () => initialValue,
    isFocused ? Object.is : isAlwaysEqual,
  );
}
