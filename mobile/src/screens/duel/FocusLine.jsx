import { DISCOVER_UNLOCK } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/index.js';
import { selectMeasuredCount, selectRanking } from '../../store/account/selectors.js';

const selectSettlingCount = (state) =>
  selectRanking(state).filter((entry) => entry.state === 'settling').length;

/** Says how far along the errand is that brought the player here, and leads back once it is done. */
export function FocusLine({ focus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const measured = useSelector(selectMeasuredCount);
  const settling = useSelector(selectSettlingCount);
  const opening = (tab) => ({ label: t('duel.open'), onPress: () => navigation.navigate(tab) });

  if (focus === 'unlock') {
    const progress = { done: measured, total: DISCOVER_UNLOCK };
    return measured < DISCOVER_UNLOCK ? (
      <Notice icon="lock-outline" message={t('duel.unlocking', progress)} />
    ) : (
      <Notice kind="success" message={t('duel.unlocked')} action={opening('Discover')} />
    );
  }
  if (focus === 'settling') {
    return settling > 0 ? (
      <Notice icon="scale-balance" message={t('duel.settling', { count: settling })} />
    ) : (
      <Notice kind="success" message={t('duel.settled')} action={opening('Ranking')} />
    );
  }
  return focus === 'cutoff' && <Notice icon="trophy" message={t('duel.cutoff')} />;
}
