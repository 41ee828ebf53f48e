import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  GameRow,
  IconButton,
  MovementPill,
  ProgressBar,
  Reveal,
  Screen,
  SectionTitle,
} from '../../components/index.js';
import { space } from '../../theme/index.js';
import { Move } from './Move.jsx';
import { riseOf } from './movement.js';

const RESULT_MS = 2400;

/** Plays each result in turn, then lists the winners. */
export function Replay({ results, frame, ending }) {
  const { t } = useTranslation();
  const [step, setStep] = useState(0);
  const total = results.length;

  useEffect(() => {
    if (step >= total) return;
    const timer = setTimeout(() => setStep(step + 1), RESULT_MS);
    return () => clearTimeout(timer);
  }, [step, total]);

  if (step < total) {
    const progress = t('glance.results.step', { step: step + 1, total });
    const skip = (
      <Button
        kind="quiet"
        compact
        label={t('glance.results.skip')}
        onPress={() => setStep(total)}
      />
    );
    return (
      <Screen {...frame} actions={skip} scroll>
        <SectionTitle>{progress}</SectionTitle>
        <ProgressBar value={step + 1} max={total} label={progress} />
        <Move key={step} result={results[step]} />
      </Screen>
    );
  }

  const replay = (
    <IconButton icon="refresh" label={t('glance.results.replay')} onPress={() => setStep(0)} />
  );
  return (
    <Screen {...frame} actions={replay} footer={ending} scroll>
      <SectionTitle>{t('glance.results.summary', { count: total })}</SectionTitle>
      {results.map(({ id, winner, loser }) => (
        <Reveal key={id} rise={space.sm}>
          <GameRow
            testID="result-summary"
            game={winner.game}
            caption={t('glance.results.beat', { name: loser.game.name })}
            trailing={<MovementPill movement={riseOf(winner)} />}
          />
        </Reveal>
      ))}
    </Screen>
  );
}
