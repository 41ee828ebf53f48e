import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { selectAccount } from '../../store/account/selectors.js';
import { selectDuelPool } from '../../store/catalogue/selectors.js';
import { chooseGlancePairs, renewGlance } from '../../store/glance/renew.js';
import { selectPairingKey } from '../../store/glance/selectors.js';
import { useTheme } from '../../theme/index.js';

const QUIET_MS = 500;
/** While a player is duelling, fresh pairs would be stale again with the next tap. */
const QUIET_MS_ON = { Duel: 8000, Series: 8000 };

/**
 * Renews what is on offer outside the app: once for each visit, when the ranking has changed and
 * gone quiet, and at the latest as the player leaves.
 * @param {number} arrivedAt When the visit began, or 0 while the player is away. The widget is left
 *   alone then, or its round of five would never end.
 */
export function useRenewal(arrivedAt) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const store = useStore();
  const account = useSelector(selectAccount);
  const pool = useSelector(selectDuelPool);
  const renewedFor = useRef(null);

  const renew = useEffectEvent(async (pause) => {
    const key = [
      arrivedAt,
      selectPairingKey(store.getState()),
      i18n.language,
      colors.primary,
    ].join();
    if (key === renewedFor.current) return;
    const pairs = await store.dispatch(chooseGlancePairs(pause));
    renewedFor.current = key;
    store.dispatch(renewGlance(pairs, { t, colors }));
  });

  useEffect(() => {
    if (!arrivedAt) return undefined;
    // Clearing the timer leaves a pause unended, which drops a renewal that is under way.
    let timer;
    const pause = (ms = 0) => new Promise((resolve) => (timer = setTimeout(resolve, ms)));
    pause(QUIET_MS_ON[navigation.getCurrentRoute()?.name] ?? QUIET_MS).then(() => renew(pause));

    // Timers stop in the background, so the last renewal takes no pauses.
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      clearTimeout(timer);
      renew();
    });
    return () => {
      clearTimeout(timer);
      leaving.remove();
    };
  }, [navigation, arrivedAt, account, pool, t, colors]);
}
