import { signedOutLook } from './look.js';
import { shortcutsFor } from './shortcuts.js';
import { signedOutFace } from './widgetFace.js';

/**
 * Takes an account's games off the phone: the widget and its covers, the notifications and the
 * shortcuts. One that fails does not hold up the others.
 * @param {import('./interfaces.js').GlanceServices} services
 */
export function clearGlance({ widget, notifications, shortcuts }) {
  const look = signedOutLook();
  return Promise.allSettled([
    widget.show(signedOutFace(look)),
    notifications.cancel(),
    shortcuts.update(shortcutsFor([], look.t)),
  ]);
}
