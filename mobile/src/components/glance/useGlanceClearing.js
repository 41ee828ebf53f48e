import { useEffect, useRef } from 'react';
import { useServices } from '../../services/context.js';
import { clearGlance } from '../../services/glance/clear.js';
import { useSession } from '../../store/session/SessionProvider.jsx';

/**
 * Clears the widget, notifications and shortcuts when a session ends. It goes by who is signed in,
 * not by how that came about, so it also covers an expired session and a sign-out cut short.
 */
export function useGlanceClearing() {
  const services = useServices();
  const { status, session } = useSession();
  const isSignedOut = status === 'signedOut';
  const uid = session?.uid;
  const lastUid = useRef(null);

  useEffect(() => {
    const hasSwitched = uid && lastUid.current && uid !== lastUid.current;
    if (isSignedOut || hasSwitched) clearGlance(services);
    lastUid.current = uid ?? lastUid.current;
  }, [services, isSignedOut, uid]);
}
