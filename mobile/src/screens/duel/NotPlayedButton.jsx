import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { record } from '../../store/account/record.js';

/** Passes a pool game over for good, then offers the waiting list in one tap. */
export function NotPlayedButton({ game, onPassOver }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function passOver() {
    onPassOver(game.id);
    showToast({
      message: t('duel.passedOver', { name: game.name }),
      action: {
        label: t('common.addToWaiting'),
        onPress: () => dispatch(record({ type: 'wait', gameIds: [game.id] })),
      },
    });
  }

  return (
    <Button
      kind="text"
      compact
      icon="eye-off-outline"
      label={t('duel.notPlayed', { name: game.name })}
      onPress={passOver}
    />
  );
}
