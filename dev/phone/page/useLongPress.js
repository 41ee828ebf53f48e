import { useRef } from 'react';

const HOLD_MS = 450;

/** A button's props for telling a tap from a long press. A right click counts as a long press. */
export function useLongPress({ onTap, onLongPress }) {
  const timer = useRef(null);
  const held = useRef(false);
  const release = () => clearTimeout(timer.current);

  return {
    onPointerDown() {
      held.current = false;
      timer.current = setTimeout(() => {
        held.current = true;
        onLongPress();
      }, HOLD_MS);
    },
    onPointerUp: release,
    onPointerLeave: release,
    onContextMenu(event) {
      event.preventDefault();
      onLongPress();
    },
    onClick() {
      if (!held.current) onTap();
      held.current = false;
    },
  };
}
