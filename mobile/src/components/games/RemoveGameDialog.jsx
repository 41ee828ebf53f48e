import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../services/toast.js';
import { record } from '../../store/account/record.js';
import { ConfirmDialog } from '../dialogs/ConfirmDialog.jsx';

/** Asks before removing a game from the collection, since its rating cannot be brought back. */
export function RemoveGameDialog({ game, visible, onClose, onRemoved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function remove() {
    onClose();
    dispatch(record({ type: 'remove', gameId: game.id }));
    showToast({ message: t('ranking.remove.done', { name: game.name }) });
    onRemoved?.();
  }

  return (
    <ConfirmDialog
      danger
      visible={visible}
      title={t('ranking.remove.title', { name: game.name })}
      message={t('ranking.remove.message')}
      confirmLabel={t('common.remove')}
      onConfirm={remove}
      onCancel={onClose}
    />
  );
}
