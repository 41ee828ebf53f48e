import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../services/toast.js';
import { selectAccount } from '../../store/account/selectors.js';
import { preferencesChanged, selectPreferences } from '../../store/preferences.js';
import { space } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { Panel } from '../surfaces/Panel.jsx';
import { Reveal } from '../surfaces/Reveal.jsx';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { useWeeklyDuel } from './useWeeklyDuel.js';

const AFTER_DUELS = 10;

const selectIsDue = (state) =>
  selectAccount(state).duelCount >= AFTER_DUELS && !selectPreferences(state).weeklyOffered;

/** Offers the weekly duel once, to a player who has duelled enough to know what it would be. */
export function WeeklyOffer({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isWanted, permission, setWanted, openSettings } = useWeeklyDuel();
  const isFocused = useIsFocused();
  const isOpen = permission === 'undetermined' || (permission === 'granted' && !isWanted);
  const isShown = useSelector(selectIsDue) && isFocused && isOpen;

  // Walking away from it is an answer too.
  useEffect(() => {
    if (isShown) return () => dispatch(preferencesChanged({ weeklyOffered: true }));
  }, [dispatch, isShown]);

  async function accept() {
    const answer = await setWanted(true);
    if (answer === 'granted') showToast({ kind: 'success', message: t('glance.weekly.accepted') });
    if (answer === 'denied') {
      const action = { label: t('glance.weekly.allow'), onPress: openSettings };
      showToast({ kind: 'warning', message: t('glance.weekly.blocked'), action });
    }
  }

  if (!isShown) return null;
  return (
    <Reveal rise={space.sm} style={style}>
      <Panel lit style={styles.panel}>
        <View style={styles.row}>
          <Icon name="bell" tone="accent" />
          <View style={styles.words}>
            <Text preset="subtitle">{t('glance.weekly.offerTitle')}</Text>
            <Text preset="caption" tone="muted">
              {t('glance.weekly.offer')}
            </Text>
          </View>
        </View>
        <View style={[styles.row, styles.buttons]}>
          <Button
            kind="text"
            compact
            label={t('glance.weekly.decline')}
            onPress={() => dispatch(preferencesChanged({ weeklyOffered: true }))}
          />
          <Button compact label={t('glance.weekly.accept')} onPress={accept} />
        </View>
      </Panel>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.md },
  words: { flex: 1, gap: 2 },
  buttons: { justifyContent: 'flex-end', flexWrap: 'wrap' },
});
