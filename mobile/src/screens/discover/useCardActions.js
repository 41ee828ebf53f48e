import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../../services/toast.js';
import { gamesSeen } from '../../store/catalogue/games.js';
import { dismissCard, keepForLater, takeCardBack } from '../../store/discover/answers.js';

export function useCardActions(card) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const { name } = card.game;
  const undo = { label: t('common.undo'), onPress: () => dispatch(takeCardBack(card)) };

  function goTo(screen, params) {
    dispatch(gamesSeen([card.game]));
    navigate(screen, { gameId: card.game.id, recId: card.id, ...params });
  }

  return {
    open: () => goTo('Game'),
    place: () => goTo('Series', { source: 'discover' }),
    keep() {
      if (!dispatch(keepForLater(card))) return;
      showToast({ kind: 'success', message: t('discover.kept', { name }), action: undo });
    },
    dismiss() {
      dispatch(dismissCard(card));
      showToast({ message: t('discover.dismissed', { name }), action: undo });
    },
  };
}
