import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { GlanceBridge } from '../../components/glance/GlanceBridge.jsx';
import { selectAccount, selectIsLoaded } from '../../store/account/selectors.js';
import { closeRerank } from '../../store/account/series.js';
import { useSyncTriggers } from '../../store/sync/useSyncTriggers.js';
import { SignedInNavigation } from '../Navigation.jsx';
import { LoadingScreen } from './LoadingScreen.jsx';
import { Upkeep } from './Upkeep.jsx';

const hasNoGames = ({ entries, waiting }) => Object.keys({ ...entries, ...waiting }).length === 0;

function LoadedAccount() {
  const store = useStore();
  const dispatch = useDispatch();
  const [needsOnboarding] = useState(() => hasNoGames(selectAccount(store.getState())));
  useEffect(() => {
    dispatch(closeRerank());
  }, [dispatch]);

  return (
    <SignedInNavigation needsOnboarding={needsOnboarding}>
      <Upkeep />
      <GlanceBridge />
    </SignedInNavigation>
  );
}

export function SignedIn() {
  useSyncTriggers();
  return useSelector(selectIsLoaded) ? <LoadedAccount /> : <LoadingScreen />;
}
