import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/context.js';
import { showToast } from '../../services/toast.js';
import { changeSettings } from '../../store/account/record.js';
import { selectSettings } from '../../store/account/selectors.js';
import { preferencesChanged } from '../../store/preferences.js';

/** The account's wish for a weekly duel, and whether this phone lets it come. */
export function useWeeklyDuel() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const dispatch = useDispatch();
  const isWanted = useSelector((state) => selectSettings(state).weeklyDuel);
  const [permission, setPermission] = useState(null);

  // The player can change it in the system's settings at any time.
  useFocusEffect(
    useCallback(() => {
      const check = () => notifications.permissionStatus().then(setPermission);
      check();
      const appState = AppState.addEventListener('change', check);
      return () => appState.remove();
    }, [notifications]),
  );

  /** The wish is kept through a refusal, so that allowing it in the settings is the last step. */
  async function setWanted(weeklyDuel) {
    try {
      const answer = weeklyDuel
        ? await notifications.requestPermission(t('glance.weekly.name'))
        : permission;
      setPermission(answer);
      dispatch(preferencesChanged({ weeklyOffered: true }));
      if (weeklyDuel !== isWanted) dispatch(changeSettings({ weeklyDuel }));
      return answer;
    } catch {
      showToast({ kind: 'error', message: t('glance.weekly.failed') });
    }
  }

  return { isWanted, permission, setWanted, openSettings: notifications.openSettings };
}
