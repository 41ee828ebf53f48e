import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { selectResults } from '../../store/glance/selectors.js';
import { takeInbox } from '../../store/glance/takeInbox.js';
import { Replay } from './Replay.jsx';

/** What the answers given outside the app did to the ranking. */
export function ResultsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const results = useSelector(selectResults);
  const [isCurrent, setIsCurrent] = useState(false);

  // The widget's link can get here ahead of its answers.
  useEffect(() => {
    dispatch(takeInbox()).finally(() => setIsCurrent(true));
  }, [dispatch]);

  const frame = { title: t('glance.results.title'), onBack: navigation.goBack };
  const toRanking = (
    <Button
      label={t('glance.results.toRanking')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Ranking' })}
    />
  );

  if (!isCurrent) return <Screen {...frame} />;
  if (results.length > 0) {
    return <Replay key={results[0].id} results={results} frame={frame} ending={toRanking} />;
  }
  return (
    <Screen {...frame} scroll>
      <EmptyState
        icon="trophy"
        title={t('glance.results.emptyTitle')}
        message={t('glance.results.empty')}
      >
        {toRanking}
      </EmptyState>
    </Screen>
  );
}
