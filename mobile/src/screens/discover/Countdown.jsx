import { useSyncExternalStore } from 'react';
import { Text } from '../../components/index.js';

function everyTick(onTick) {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/**
 * The seconds left, worded by `format`. Screen readers skip it: inside a notice, they would read
 * every tick aloud.
 */
export function Countdown({ until, format, ...textProps }) {
  const seconds = useSyncExternalStore(everyTick, () => Math.ceil((until - Date.now()) / 1000));
  return (
    <Text aria-hidden testID="countdown" preset="caption" tone="muted" {...textProps}>
      {format(Math.max(1, seconds))}
    </Text>
  );
}
