import { LIMITS } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { selectEntry, selectGameCount, selectNotMeasured } from '../../store/account/selectors.js';
import { ClosingView } from './ClosingView.jsx';
import { MatchView } from './MatchView.jsx';
import { useSeries } from './useSeries.js';

/** Ends a series that has nothing to show, on the tab where the player can go on. */
function HandOver({ tab, message }) {
  const navigation = useNavigation();
  useEffect(() => {
    showToast({ message });
    navigation.popTo('Tabs', { screen: tab });
  }, [navigation, tab, message]);
  return <Screen />;
}

function OneSeries({ start, next }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const series = useSeries(start);
  const close = () => navigation.goBack();

  if (series.match) return <MatchView {...series} onClose={close} />;
  if (!series.result) return <HandOver tab="Duel" message={t('series.noOpponent')} />;
  if (series.result.answers.length === 0) {
    return <HandOver tab="Ranking" message={t('series.overtaken')} />;
  }
  const openTab = (screen, params) => navigation.popTo('Tabs', { screen, params });
  return <ClosingView {...series} next={next} onClose={close} onOpenTab={openTab} />;
}

/** Places the games that have no place yet, one after another. */
function PendingSeries() {
  const { t } = useTranslation();
  const pending = useSelector(selectNotMeasured).filter(({ entry }) => entry.state === 'pending');
  const [gameId, setGameId] = useState(pending[0]?.gameId);
  if (!gameId) return <HandOver tab="Ranking" message={t('series.overtaken')} />;

  const next = pending[0] && {
    label: t('series.next', { count: pending.length }),
    onPress: () => setGameId(pending[0].gameId),
  };
  return <OneSeries key={gameId} start={{ gameId }} next={next} />;
}

/** Its params are `{gameId, source, recId}` for one game, or `{pending: true}`. */
export function SeriesScreen({ route: { params } }) {
  const { t } = useTranslation();
  const hasRoom = useSelector(
    (state) => selectGameCount(state) < LIMITS.games || Boolean(selectEntry(state, params.gameId)),
  );
  if (params.pending) return <PendingSeries />;
  if (!hasRoom)
    return <HandOver tab="Ranking" message={t('app.problems.collection_full', LIMITS)} />;
  return <OneSeries key={params.gameId} start={params} />;
}
