import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.js';

/** @param {{cause: 'crashed' | 'unreadable' | 'unreadableOutbox'}} props */
export function RecoveryScreen({ cause, onRetry, onRestore }) {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`app.${cause}.title`)}
        message={t(`app.${cause}.message`)}
      >
        <Button label={t('common.retry')} onPress={() => onRetry()} />
        {onRestore && <Button kind="quiet" label={t('app.restore')} onPress={() => onRestore()} />}
      </EmptyState>
    </Screen>
  );
}
