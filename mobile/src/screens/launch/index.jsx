import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { Screen } from '../../components/index.js';
import { useSession } from '../../store/session/SessionProvider.jsx';
import { SignedOutNavigation } from '../Navigation.jsx';
import { AccountLook } from './AccountLook.jsx';
import { RecoveryScreen } from './RecoveryScreen.jsx';
import { SignedIn } from './SignedIn.jsx';

function SessionScreens() {
  const { status, session, store, unreadableSlices, open, restore } = useSession();

  if (status === 'opening') return <Screen />;
  if (status === 'signedOut') return <SignedOutNavigation />;
  if (status === 'unreadable') {
    return (
      <RecoveryScreen
        cause={unreadableSlices?.includes('outbox') ? 'unreadableOutbox' : 'unreadable'}
        onRetry={open}
        onRestore={() => restore(unreadableSlices)}
      />
    );
  }
  // Keyed by account, so that no screen state or history outlives a switch.
  return (
    <Provider key={session.uid} store={store}>
      <AccountLook>
        <SignedIn />
      </AccountLook>
    </Provider>
  );
}

/** Shows the screens that fit the session, with a way back from any rendering error. */
export function Launch() {
  const { status, restore } = useSession();
  useEffect(() => {
    if (status !== 'opening') SplashScreen.hide();
  }, [status]);

  return (
    <ErrorBoundary
      resetKeys={[status]}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen
          cause="crashed"
          onRetry={resetErrorBoundary}
          onRestore={status === 'signedIn' ? restore : undefined}
        />
      )}
    >
      <SessionScreens />
    </ErrorBoundary>
  );
}
