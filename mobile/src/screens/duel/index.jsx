import { useTranslation } from 'react-i18next';
import { SyncStatus } from '../../components/feedback/SyncStatus.jsx';
import { Screen } from '../../components/index.js';
import { FocusLine } from './FocusLine.jsx';
import { NoPair } from './NoPair.jsx';
import { PairView } from './PairView.jsx';
import { useDuelFlow } from './useDuelFlow.js';

export function DuelScreen() {
  const { t } = useTranslation();
  const { focus, ...flow } = useDuelFlow();

  return (
    <Screen scroll title={t('duel.title')}>
      {focus && <FocusLine focus={focus} />}
      {flow.pair ? <PairView {...flow} /> : <NoPair onUndo={flow.canUndo && flow.undo} />}
      {!flow.pair && <SyncStatus />}
    </Screen>
  );
}
