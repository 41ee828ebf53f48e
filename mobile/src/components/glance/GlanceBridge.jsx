import { WIDGET_PAIRS } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../services/context.js';
import { showToast } from '../../services/toast.js';
import { selectAccount } from '../../store/account/selectors.js';
import { selectDuelPool } from '../../store/catalogue/selectors.js';
import { renewGlance } from '../../store/glance/renew.js';
import { selectPairingKey } from '../../store/glance/selectors.js';
import { takeInbox } from '../../store/glance/takeInbox.js';
import { useTheme } from '../../theme/index.js';

const QUIET_MS = 500;
/** Choosing many pairs takes a moment, which must not fall between a player's taps. */
const QUIET_MS_ON = { Duel: 8000, Series: 8000 };

/** Keeps the app in step with the widget, the Monday notification and the shortcuts. */
export function GlanceBridge() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { notifications } = useServices();
  const navigation = useNavigation();
  const store = useStore();
  const account = useSelector(selectAccount);
  const pool = useSelector(selectDuelPool);
  // While the player is away the widget is left alone, or its round of five would never end.
  const [isHere, setIsHere] = useState(false);
  const renewedFor = useRef(null);

  const renew = useEffectEvent(() => {
    const key = [selectPairingKey(store.getState()), i18n.language, colors.primary].join();
    if (!isHere || key === renewedFor.current) return;
    renewedFor.current = key;
    // After a failure the old pairs stay on offer, and the next occasion tries again.
    store.dispatch(renewGlance({ t, colors })).catch(() => (renewedFor.current = null));
  });

  const takeAnswers = useEffectEvent(async () => {
    const counted = await store.dispatch(takeInbox());
    renewedFor.current = null;
    setIsHere(AppState.currentState === 'active');

    if (counted.length === 0 || navigation.getCurrentRoute()?.name === 'Results') return;
    const seeResults = () => navigation.navigate('Results');
    if (counted.length >= WIDGET_PAIRS) return seeResults();
    showToast({
      kind: 'success',
      message: t('glance.counted', { count: counted.length }),
      action: { label: t('glance.seeResults'), onPress: seeResults },
    });
  });

  useEffect(() => {
    function follow() {
      if (AppState.currentState === 'active') return takeAnswers();
      renew();
      setIsHere(false);
    }
    follow();
    const appState = AppState.addEventListener('change', follow);
    const stopListening = notifications.onAction(follow);
    return () => {
      appState.remove();
      stopListening();
    };
  }, [notifications]);

  useEffect(() => {
    const timer = setTimeout(
      () => renew(),
      QUIET_MS_ON[navigation.getCurrentRoute()?.name] ?? QUIET_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, isHere, account, pool, t, colors]);

  return null;
}
