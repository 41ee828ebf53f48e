import { WIDGET_PAIRS } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/context.js';
import { showToast } from '../../services/toast.js';
import { takeInbox } from '../../store/glance/takeInbox.js';
import { useRenewal } from './useRenewal.js';

const isHere = () => AppState.currentState === 'active';

/** Keeps the app in step with the widget, the Monday notification and the shortcuts. */
export function GlanceBridge() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [arrivedAt, setArrivedAt] = useState(0);
  useRenewal(arrivedAt);

  const arrive = useEffectEvent(async () => {
    const counted = await dispatch(takeInbox());
    if (isHere()) setArrivedAt(Date.now());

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
    const follow = () => (isHere() ? arrive() : setArrivedAt(0));
    follow();
    const appState = AppState.addEventListener('change', follow);
    const stopListening = notifications.onAction(follow);
    return () => {
      appState.remove();
      stopListening();
    };
  }, [notifications]);

  return null;
}
